import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import Lock from "iconsax-react-nativejs/dist/esm/Lock";
import Notification from "iconsax-react-nativejs/dist/esm/Notification";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import Unlock from "iconsax-react-nativejs/dist/esm/Unlock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Facility } from "../../api/generated";
import { Card } from "../../components/Card";
import { Columns } from "../../components/Columns";
import { IconTile } from "../../components/IconTile";
import { InfoTile } from "../../components/InfoTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { spacing } from "../../theme/tokens";
import { formatAmount } from "../../utils/amounts";
import { joinDetails } from "../../utils/text";

export function DocumentRulesCard({ facility }: { facility: Facility }): ReactElement {
  const { minimumLiabilityAmount, warnDays, lockoutOnExpiry } = facility;
  const { t } = useTranslation();
  const requiredTypes = new Set([
    ...facility.requiredVendorDocumentTypes,
    ...facility.requiredEmployeeDocumentTypes,
  ]);
  const requiredNames = [...requiredTypes].map((type) => t(`documentTypes.${type}`));
  const lockoutKey = lockoutOnExpiry ? "lockoutOn" : "lockoutOff";

  return (
    <Card style={styles.card}>
      <Columns>
        <InfoTile
          icon={ShieldTick}
          label={t("settings.rules.minimumLiabilityShort")}
          value={
            minimumLiabilityAmount ? formatAmount(minimumLiabilityAmount) : t("settings.rules.none")
          }
          detail={minimumLiabilityAmount ? t("settings.rules.eachOccurrence") : undefined}
        />
        <InfoTile
          icon={Notification}
          label={t("settings.rules.firstWarning")}
          value={t("settings.rules.dayCount", { count: warnDays })}
          detail={t("settings.rules.beforeExpiry")}
        />
      </Columns>
      <RowGroup isPlain>
        <Row
          title={t("settings.rules.requiredDocuments")}
          subtitle={joinDetails(...requiredNames) || t("settings.rules.none")}
          leading={<IconTile icon={DocumentText} />}
        />
        <Row
          title={t(`settings.rules.${lockoutKey}`)}
          subtitle={t(`settings.rules.${lockoutKey}Hint`)}
          leading={<IconTile icon={lockoutOnExpiry ? Lock : Unlock} />}
        />
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, paddingBottom: spacing.tight },
});
