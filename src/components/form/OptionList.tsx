import EmptySquare from "iconsax-react-nativejs/dist/esm/Stop";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import TickSquare from "iconsax-react-nativejs/dist/esm/TickSquare";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";
import type { Option } from "../Option";
import { Touchable } from "../Touchable";
import { InputBox } from "./InputBox";

const SELECTION_ICONS = { radio: TickCircle, checkbox: TickSquare };

export interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValues: Value[];
  onSelect: (value: Value) => void;
  role?: "radio" | "checkbox";
}

export function OptionList<Value>({
  options,
  selectedValues,
  onSelect,
  role = "radio",
}: OptionListProps<Value>): ReactElement {
  return (
    <View style={styles.list}>
      {options.map(({ value, label, description }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={role}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
          >
            <InputBox isActive={isSelected}>
              <View style={styles.text}>
                <AppText style={styles.label}>{label}</AppText>
                {description ? (
                  <AppText variant="secondary" color="textSecondary">
                    {description}
                  </AppText>
                ) : null}
              </View>
              {isSelected && (
                <AppIcon icon={SELECTION_ICONS[role]} color="accent" size={22} isFilled />
              )}
              {!isSelected && role === "checkbox" && (
                <AppIcon icon={EmptySquare} color="textSecondary" size={22} />
              )}
            </InputBox>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  text: { flex: 1, paddingVertical: spacing.small },
  label: { fontSize: 16 },
});
