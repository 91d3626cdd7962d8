import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme/theme";
import { radius } from "../theme/tokens";
import { Row, type RowProps } from "./Row";

interface RowGroupProps {
  children: ReactNode;
  /** Omits the background and side padding, for a group inside a card or sheet. */
  isPlain?: boolean;
}

/** Rows on one card, separated by dividers. */
export function RowGroup({ children, isPlain }: RowGroupProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={!isPlain && [styles.card, { backgroundColor: colors.surface }]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor: colors.border }]}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function RowCard(props: RowProps): ReactElement {
  return (
    <RowGroup>
      <Row {...props} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderRadius: radius.control },
  divided: { borderTopWidth: 1 },
});
