import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { FieldBinding } from "../../hooks/useForm";
import { spacing } from "../../theme/tokens";
import { Chip } from "../Chip";
import { type Option, toggleValue } from "../Option";
import { WrapRow } from "../WrapRow";
import { FieldFrame, type FieldLabelProps } from "./FieldFrame";
import type { OptionListProps } from "./OptionList";

interface ChipFieldProps<Value> extends FieldLabelProps {
  options: Option<Value>[];
}

/** A choice among a few short options, all in view. For longer lists, use SelectField. */
export function ChipField<Value>({
  value,
  onChange,
  ...fieldProps
}: ChipFieldProps<Value> & FieldBinding<Value>): ReactElement {
  return <ChipGroup {...fieldProps} role="radio" selectedValues={[value]} onSelect={onChange} />;
}

export function MultiChipField<Value>({
  value: values,
  onChange,
  ...fieldProps
}: ChipFieldProps<Value> & FieldBinding<Value[]>): ReactElement {
  return (
    <ChipGroup
      {...fieldProps}
      role="checkbox"
      selectedValues={values}
      onSelect={(value) => onChange(toggleValue(values, value))}
    />
  );
}

function ChipGroup<Value>({
  options,
  selectedValues,
  onSelect,
  role,
  ...labelProps
}: FieldLabelProps & OptionListProps<Value>): ReactElement {
  return (
    <FieldFrame {...labelProps}>
      <WrapRow
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={labelProps.label}
        style={styles.chips}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role={role}
            label={label}
            background="input"
            isSelected={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.small },
});
