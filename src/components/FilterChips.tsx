import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { spacing } from "../theme/tokens";
import { Chip } from "./Chip";
import type { Option } from "./Option";
import { WrapRow } from "./WrapRow";

interface FilterChipsProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Single-choice chips. They scroll on a phone and wrap in a wide window, which may have a mouse. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const isWideLayout = useIsWideLayout();
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (isWideLayout) {
    return (
      <WrapRow role="radiogroup" aria-label={label} style={styles.wrapRow}>
        {chips}
      </WrapRow>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapRow: { gap: spacing.small },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.tight,
  },
  content: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
  },
});
