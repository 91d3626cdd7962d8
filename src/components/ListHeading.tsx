import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";

/** The title of a group in a virtualized list, whose recycled rows would replay a Section's fade. */
export function ListHeading({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="secondaryStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondaryStrong" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    gap: spacing.medium,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.small,
  },
  title: { flex: 1 },
});
