import type { Location } from "../../api/generated";
import type { Option } from "../../components/Option";

export function listLocationOptions(locations: Location[]): Option<string>[] {
  return locations
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** The only option's location ID; empty when the user has to choose. */
export function getDefaultLocationId([firstOption, secondOption]: Option<string>[]): string {
  return firstOption && !secondOption ? firstOption.value : "";
}
