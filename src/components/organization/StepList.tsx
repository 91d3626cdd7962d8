import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { Section } from "../Section";

interface StepListProps {
  title: string;
  steps: { icon: Icon; title: string; description: string }[];
}

/** Explains a process. The steps cannot be pressed. */
export function StepList({ title, steps }: StepListProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={step.title} style={styles.step}>
              <View style={styles.marker}>
                <IconTile icon={step.icon} />
                {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
              </View>
              <View style={[styles.text, !isLast && styles.spacedText]}>
                <AppText variant="rowTitle">{step.title}</AppText>
                <AppText variant="secondary" color="textSecondary">
                  {step.description}
                </AppText>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: "row", gap: spacing.medium },
  marker: { alignItems: "center" },
  connector: { flex: 1, width: 2, marginVertical: spacing.tight, borderRadius: radius.round },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.gutter },
});
