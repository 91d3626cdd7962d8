import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Overview } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Columns } from "../../../components/Columns";
import { ConnectionBadge } from "../../../components/visits/ConnectionBadge";
import { spacing } from "../../../theme/tokens";
import { OnSiteChart } from "./OnSiteChart";

export interface OverviewProps {
  overview: Overview;
  /** Why the last refresh failed. */
  queryError: unknown;
}

export function LiveCountCard({ overview, queryError }: OverviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Columns>
        <View style={styles.summary}>
          <ConnectionBadge connectedLabel={t("live.connected")} queryError={queryError} />
          <AppText variant="display" maxFontSizeMultiplier={1.4} style={styles.count}>
            {overview.onSiteCount}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t("live.onSiteCaption", { count: overview.vendorCount })}
          </AppText>
        </View>
        <OnSiteChart overview={overview} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "flex-start" },
  count: { marginTop: spacing.tight },
});
