import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/palettes";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Button, type ButtonAction } from "../Button";
import { FadeInView } from "../FadeInView";
import { IconTile } from "../IconTile";

interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** Says how to add the first record. */
  message: string;
  action?: ButtonAction;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactElement {
  return (
    <FadeInView style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="button" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} isCompact style={styles.action} />}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 6, paddingVertical: spacing.large },
  title: { marginTop: spacing.small },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.small },
});
