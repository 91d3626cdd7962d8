import Wifi from "iconsax-react-nativejs/dist/esm/Wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Overview } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Columns } from "../../../components/Columns";
import { selectIsConnected } from "../../../redux/connectionSlice";
import { useAppSelector } from "../../../redux/hooks";
import { spacing } from "../../../theme/tokens";
import { OnSiteChart } from "./OnSiteChart";

export function LiveCountCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);

  return (
    <Card>
      <Columns>
        <View style={styles.summary}>
          {isConnected ? (
            <Badge tone="success" icon={Wifi} label={t("live.connected")} />
          ) : (
            <Badge tone="warning" label={t("live.connecting")} />
          )}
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
