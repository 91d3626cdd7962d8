import type { ReactElement } from "react";
import { SearchableOptionList } from "../form/SearchableOptionList";
import type { Option } from "../Option";
import { Sheet, type SheetControl } from "./Sheet";

interface OptionSheetProps<Value> {
  control: SheetControl;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice outside a form, such as a filter. It closes on selection. */
export function OptionSheet<Value>({
  control,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    onChange(selectedValue);
    control.close();
  }

  return (
    <Sheet control={control} title={title}>
      <SearchableOptionList options={options} selectedValues={[value]} onSelect={handleSelect} />
    </Sheet>
  );
}
