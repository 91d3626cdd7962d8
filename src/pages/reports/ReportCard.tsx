import { useNavigation } from "@react-navigation/native";
import More from "iconsax-react-nativejs/dist/esm/More";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SavedReport } from "../../api/generated";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { DeliveryBadges } from "./DeliveryBadges";
import { periodIcons } from "./periodIcons";
import { describeFilters, formatDateRange } from "./reportText";

interface ReportCardProps {
  report: SavedReport;
  onMenuPress: () => void;
}

export function ReportCard({ report, onMenuPress }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, period, fromDate, toDate } = report;
  const periodText =
    fromDate && toDate ? formatDateRange(fromDate, toDate) : t(`reports.periods.${period}`);

  return (
    <View>
      <Touchable onPress={() => navigation.navigate("ReportResult", { reportId: id })}>
        <Card style={styles.card}>
          <View style={styles.heading}>
            <Row
              title={name}
              subtitle={joinDetails(periodText, describeFilters(report.filterSummary))}
              leading={<IconTile icon={periodIcons[period]} />}
            />
          </View>
          <DeliveryBadges report={report} />
        </Card>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton icon={More} label={t("reports.actionsFor", { name })} onPress={onMenuPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  heading: { paddingRight: spacing.large + spacing.small },
  menuButton: { position: "absolute", top: spacing.medium, right: spacing.small },
});
