import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Readiness } from "../../api/generated";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { useFailureFix } from "../../hooks/useFailureFix";
import { spacing } from "../../theme/tokens";
import {
  describeReadiness,
  getReadinessStatus,
  READINESS_TONES,
} from "../../utils/describeReadiness";

interface OtherSitesSectionProps {
  sites: Readiness[];
  /** Shows the facility on the main card. Absent while an open visit occupies that card. */
  onSelect?: (facilityId: string) => void;
}

export function OtherSitesSection({
  sites,
  onSelect,
}: OtherSitesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (sites.length === 0) return null;

  return (
    <Section title={t("checkIn.home.otherSites")}>
      <RowGroup>
        {sites.map((site) => (
          <SiteRow
            key={site.id}
            site={site}
            onPress={onSelect && (() => onSelect(site.facilityId))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SiteRow({ site, onPress }: { site: Readiness; onPress?: () => void }): ReactElement {
  const findFailureFix = useFailureFix();
  const fix = site.failures.map((failure) => findFailureFix(failure, site)).find(Boolean);

  // The fix is beside the row, because a screen reader cannot reach a button inside a button.
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          leading={<IconTile icon={Buildings2} tone={READINESS_TONES[getReadinessStatus(site)]} />}
          title={site.facilityName}
          subtitle={describeReadiness(site)}
          hasChevron={onPress !== undefined && !fix}
          onPress={onPress}
        />
      </View>
      {fix && <Button {...fix} variant="text" isCompact style={styles.fix} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
  fix: { maxWidth: "42%", paddingHorizontal: spacing.tight },
});
