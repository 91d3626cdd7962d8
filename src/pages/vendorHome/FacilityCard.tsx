import { useNavigation } from "@react-navigation/native";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { VendorFacility } from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Touchable } from "../../components/Touchable";
import { VendorStatusBadge } from "../../components/vendors/VendorStatusBadge";
import { spacing } from "../../theme/tokens";
import { ReadinessRing } from "./ReadinessRing";
import type { ReadinessCounts } from "./readinessTotals";

interface FacilityCardProps {
  facility: VendorFacility;
  counts: ReadinessCounts;
  /** A card alone in its row has the ring beside the text instead of above it. */
  isWide: boolean;
}

export function FacilityCard({ facility, counts, isWide }: FacilityCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facilityId, name, status, reason } = facility;

  function describeCounts({
    employeeCount,
    blockedCount,
    unscheduledCount,
  }: ReadinessCounts): string {
    if (employeeCount === 0) return t("vendorHome.nobodySubmitted");
    if (blockedCount > 0) return t("vendorHome.blockedCount", { count: blockedCount });
    if (unscheduledCount > 0) return t("vendorHome.unscheduledCount", { count: unscheduledCount });
    return t("vendorHome.everyoneCleared");
  }

  return (
    <Touchable style={styles.fill} onPress={() => navigation.navigate("Readiness", { facilityId })}>
      <Card style={[styles.fill, isWide ? styles.wideCard : styles.narrowCard]}>
        <ReadinessRing counts={counts} />
        <View style={isWide ? styles.wideText : styles.narrowText}>
          <AppText variant={isWide ? "button" : "rowTitle"} isCentered={!isWide} numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isCentered={!isWide} numberOfLines={3}>
            {reason ?? describeCounts(counts)}
          </AppText>
          <View style={styles.badge}>
            <VendorStatusBadge status={status} />
          </View>
        </View>
        {isWide && <AppIcon icon={ArrowRight2} color="textSecondary" size={16} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  wideCard: { flexDirection: "row", alignItems: "center" },
  wideText: { flex: 1, alignItems: "flex-start" },
  narrowCard: { alignItems: "center", gap: spacing.medium },
  narrowText: { flexGrow: 1, alignSelf: "stretch", alignItems: "center" },
  badge: { maxWidth: "100%", marginTop: "auto", paddingTop: spacing.small },
});
