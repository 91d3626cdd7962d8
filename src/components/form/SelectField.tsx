import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type Disclosure, useDisclosure } from "../../hooks/useDisclosure";
import type { FieldBinding } from "../../hooks/useForm";
import { Button } from "../Button";
import { type Option, toggleValue } from "../Option";
import { Sheet } from "../sheets/Sheet";
import { Touchable } from "../Touchable";
import { FieldFrame, type FieldLabelProps } from "./FieldFrame";
import { PickerBox } from "./PickerBox";
import { SearchableOptionList } from "./SearchableOptionList";

interface SelectProps<Value> extends FieldLabelProps {
  options: Option<Value>[];
  icon?: Icon;
  /** Shown while nothing is selected, for example "All locations". */
  placeholder?: string;
}

export function SelectField<Value>({
  value,
  onChange,
  ...selectProps
}: SelectProps<Value> & FieldBinding<Value>): ReactElement {
  const sheet = useDisclosure();

  function handleSelect(selectedValue: Value): void {
    onChange(selectedValue);
    sheet.close();
  }

  return (
    <SelectFrame {...selectProps} sheet={sheet} selectedValues={[value]}>
      <SearchableOptionList
        options={selectProps.options}
        selectedValues={[value]}
        onSelect={handleSelect}
      />
    </SelectFrame>
  );
}

export function MultiSelectField<Value>({
  value: values,
  onChange,
  ...selectProps
}: SelectProps<Value> & FieldBinding<Value[]>): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <SelectFrame {...selectProps} sheet={sheet} selectedValues={values}>
      <SearchableOptionList
        role="checkbox"
        options={selectProps.options}
        selectedValues={values}
        onSelect={(value) => onChange(toggleValue(values, value))}
      />
      <Button label={t("common.done")} onPress={sheet.close} />
    </SelectFrame>
  );
}

interface SelectFrameProps<Value> extends SelectProps<Value> {
  sheet: Disclosure;
  selectedValues: Value[];
  children: ReactNode;
}

function SelectFrame<Value>({
  label,
  hint,
  error,
  options,
  icon,
  placeholder,
  sheet,
  selectedValues,
  children,
}: SelectFrameProps<Value>): ReactElement {
  const selectedText = options
    .filter(({ value }) => selectedValues.includes(value))
    .map((option) => option.label)
    .join(", ");

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={selectedText ? `${label}: ${selectedText}` : label}
        onPress={sheet.open}
      >
        <PickerBox
          icon={icon}
          text={selectedText}
          placeholder={placeholder}
          hasError={Boolean(error)}
        />
      </Touchable>
      <Sheet control={sheet} title={label}>
        {children}
      </Sheet>
    </FieldFrame>
  );
}
