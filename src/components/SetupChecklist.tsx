import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { Card } from "./Card";
import { ProgressRing } from "./ProgressRing";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { StatusRow } from "./StatusRow";

export interface SetupStep {
  icon: Icon;
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress: () => void;
}

interface SetupChecklistProps {
  title: string;
  subtitle: string;
  steps: SetupStep[];
}

/** A first-run card: a progress ring above steps that each open the screen that completes them. */
export function SetupChecklist({ title, subtitle, steps }: SetupChecklistProps): ReactElement {
  const completedCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Card style={styles.card}>
      <Row
        title={title}
        subtitle={subtitle}
        leading={
          <ProgressRing size={56} completedCount={completedCount} totalCount={steps.length} />
        }
      />
      <RowGroup isPlain>
        {steps.map(({ icon, isDone, onPress, ...text }) =>
          isDone ? (
            <StatusRow key={text.title} {...text} tone="success" />
          ) : (
            <Row
              key={text.title}
              {...text}
              leading={<AppIcon icon={icon} color="accentText" size={22} />}
              onPress={onPress}
            />
          ),
        )}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.tight },
});
