import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { OwnRollCallEntry } from "../../api/generated";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { formatRecentTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { EmergencyHeading } from "./EmergencyHeading";

const BORDER_WIDTH = 2;

interface EvacuationCardProps {
  entry: OwnRollCallEntry;
  onConfirm: () => unknown;
}

export function EvacuationCard({ entry, onConfirm }: EvacuationCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="alert" style={[styles.frame, { backgroundColor: colors.dangerFill }]}>
      <EmergencyHeading
        title={t("rollCall.employee.title")}
        subtitle={joinDetails(
          entry.facilityName,
          formatRecentTime(entry.startedAt, entry.timezone),
        )}
      />
      <Card style={styles.content}>
        <AppText variant="rowTitle">{t("rollCall.employee.message")}</AppText>
        <Button
          label={t("rollCall.employee.button")}
          variant="success"
          icon={TickCircle}
          onPress={onConfirm}
          style={styles.button}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card },
  content: {
    margin: BORDER_WIDTH,
    marginTop: 0,
    borderRadius: radius.card - BORDER_WIDTH,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  button: { minHeight: 76 },
});
