import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Location } from "../../../api/generated";
import { SelectField } from "../../../components/form/SelectField";
import { resourceIcons } from "../../../components/resourceIcons";
import type { FieldBinding } from "../../../hooks/useForm";
import { joinDetails } from "../../../utils/text";

/** Picks one of the enabled docks and elevators of `locations`. */
export function ResourceField({
  locations,
  ...binding
}: FieldBinding<string> & { locations: Location[] }): ReactElement {
  const { t } = useTranslation();
  const options = locations.flatMap((location) =>
    location.resources
      .filter(({ id, active }) => (active && location.active) || id === binding.value)
      .map(({ id, kind, label }) => ({
        value: id,
        kind,
        label,
        description: joinDetails(t(`resourceKinds.${kind}`), location.name),
      })),
  );
  const selectedOption = options.find(({ value }) => value === binding.value);

  return (
    <SelectField
      {...binding}
      label={t("schedule.bookings.resource")}
      hint={selectedOption?.description}
      icon={resourceIcons[selectedOption?.kind ?? "dock"]}
      options={options}
    />
  );
}
