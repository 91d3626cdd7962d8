import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { FadeInView } from "./FadeInView";
import { Touchable } from "./Touchable";

interface SectionProps {
  title: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <FadeInView style={styles.section}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="secondaryStrong" color="accentText" numberOfLines={1}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.tight,
    marginBottom: -14,
    paddingHorizontal: spacing.tight,
  },
  title: { flex: 1 },
  action: {
    maxWidth: "60%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: spacing.gutter,
  },
});
