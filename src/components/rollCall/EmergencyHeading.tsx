import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";

interface EmergencyHeadingProps {
  title: string;
  subtitle: string;
  hasChevron?: boolean;
}

/** For a background of the color `dangerFill`. */
export function EmergencyHeading({
  title,
  subtitle,
  hasChevron,
}: EmergencyHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppIcon icon={Danger} color="onFill" size={32} isFilled />
      <View style={styles.text}>
        <AppText variant="name" color="onFill">
          {title}
        </AppText>
        <AppText color="onFill">{subtitle}</AppText>
      </View>
      {hasChevron && <AppIcon icon={ArrowRight2} color="onFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    padding: spacing.card,
  },
  text: { flex: 1 },
});
