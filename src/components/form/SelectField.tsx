import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import type { FieldBinding } from "../../hooks/useForm";
import { Button } from "../Button";
import { type Option, toggleValue } from "../Option";
import { OptionSheet } from "../sheets/OptionSheet";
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

  return (
    <SelectFrame {...selectProps} selectedValues={[value]} onPress={sheet.open}>
      <OptionSheet
        control={sheet}
        title={selectProps.label}
        options={selectProps.options}
        value={value}
        onChange={onChange}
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
    <SelectFrame {...selectProps} selectedValues={values} onPress={sheet.open}>
      <Sheet control={sheet} title={selectProps.label}>
        <SearchableOptionList
          role="checkbox"
          options={selectProps.options}
          selectedValues={values}
          onSelect={(value) => onChange(toggleValue(values, value))}
        />
        <Button label={t("common.done")} onPress={sheet.close} />
      </Sheet>
    </SelectFrame>
  );
}

interface SelectFrameProps<Value> extends SelectProps<Value> {
  selectedValues: Value[];
  onPress: () => void;
  /** The sheet that `onPress` opens. */
  children: ReactNode;
}

function SelectFrame<Value>({
  label,
  hint,
  error,
  options,
  icon,
  placeholder,
  selectedValues,
  onPress,
  children,
}: SelectFrameProps<Value>): ReactElement {
  const selectedText = options
    .filter(({ value }) => selectedValues.includes(value))
    .map((option) => option.label)
    .join(", ");

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={selectedText ? `${label}: ${selectedText}` : label} onPress={onPress}>
        <PickerBox
          icon={icon}
          text={selectedText}
          placeholder={placeholder}
          hasError={Boolean(error)}
        />
      </Touchable>
      {children}
    </FieldFrame>
  );
}
