import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../theme/tokens";

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

interface ColumnsProps {
  children: ReactNode;
  /** Relative column widths; equal by default. */
  weights?: number[];
}

/** Puts its children side by side, or stacks them when the user's text size is large. */
export function Columns({ children, weights }: ColumnsProps): ReactElement {
  const isSideBySide = useWindowDimensions().fontScale <= MAX_SIDE_BY_SIDE_FONT_SCALE;

  return (
    <View style={[styles.container, isSideBySide && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={isSideBySide && { flex: weights?.[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
  row: { flexDirection: "row" },
});
