import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isConnectionError } from "../../api/ApiError";
import type { QueryResult } from "../../api/QueryResult";
import { selectIsOnline } from "../../redux/connectionSlice";
import { useAppSelector } from "../../redux/hooks";
import { selectMembership } from "../../redux/sessionSlice";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { formatRecentTime } from "../../utils/instants";
import { AppIcon } from "../AppIcon";
import { AppText } from "../AppText";

/** Shown above the cached data of `query` while that data cannot be refreshed. */
export function OfflineBanner({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const timezone = useAppSelector(selectMembership)?.timezone ?? undefined;
  if (!query.fulfilledTimeStamp || (isOnline && !query.error)) return null;

  const isOffline = !isOnline || isConnectionError(query.error);
  const time = formatRecentTime(query.fulfilledTimeStamp, timezone);
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors.tabBar }]}>
      <AppIcon icon={CloudCross} color="onFill" size={18} />
      <AppText variant="secondaryStrong" color="onFill" style={styles.text}>
        {t(isOffline ? "common.offlineSince" : "common.refreshFailedSince", { time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.iconTile,
  },
  text: { flex: 1 },
});
