import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../theme/palettes";
import { sizes, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface RowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** Default: true for a row with `onPress`. */
  hasChevron?: boolean;
}

/** A line of a RowGroup. For a row that is its own card, use RowCard. */
export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = onPress !== undefined,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <AppIcon icon={ArrowRight2} color="textSecondary" size={16} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1 },
  children: { marginTop: 6 },
  trailing: { maxWidth: "42%", alignItems: "flex-end" },
});
