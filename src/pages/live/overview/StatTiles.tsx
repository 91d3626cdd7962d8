import { useNavigation } from "@react-navigation/native";
import type { Icon } from "iconsax-react-nativejs";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import type { ButtonAction } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Columns } from "../../../components/Columns";
import { IconTile } from "../../../components/IconTile";
import { Touchable } from "../../../components/Touchable";
import { WrapRow } from "../../../components/WrapRow";
import type { Tone } from "../../../theme/palettes";
import { spacing } from "../../../theme/tokens";
import { formatCount } from "../../../utils/formatCount";

type StatTilesProps = Record<"pendingCount" | "expiringCount" | "alarmCount", number>;

export function StatTiles({
  pendingCount,
  expiringCount,
  alarmCount,
}: StatTilesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Columns>
      <StatTile
        icon={DocumentText}
        tone="accent"
        count={pendingCount}
        label={t("live.toApprove")}
        onPress={() => navigation.navigate("ReviewQueue")}
      />
      <StatTile
        icon={Clock}
        tone="warning"
        count={expiringCount}
        label={t("live.expiring")}
        onPress={() => navigation.navigate("ExpiringDocuments")}
      />
      <StatTile
        icon={Danger}
        tone="danger"
        count={alarmCount}
        label={t("live.alarmsToday", { count: alarmCount })}
        onPress={() => navigation.navigate("RecentAlarms")}
      />
    </Columns>
  );
}

interface StatTileProps extends ButtonAction {
  icon: Icon;
  tone: Tone;
  count: number;
}

function StatTile({ icon, tone, count, label, onPress }: StatTileProps): ReactElement {
  return (
    <Touchable
      aria-label={`${formatCount(count)} ${label}`}
      onPress={onPress}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <WrapRow style={styles.figure}>
          <IconTile icon={icon} tone={count > 0 ? tone : "neutral"} size={32} />
          <AppText variant="name">{formatCount(count)}</AppText>
        </WrapRow>
        <AppText variant="secondaryStrong" color="textSecondary">
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.small, padding: spacing.medium, paddingRight: spacing.tight },
  figure: { columnGap: spacing.small },
});
