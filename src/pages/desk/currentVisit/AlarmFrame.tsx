import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";
import type { Visit } from "../../../api/generated";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/theme";
import { radius } from "../../../theme/tokens";
import { formatRecentTime } from "../../../utils/instants";

interface AlarmFrameProps extends ViewProps {
  visit: Visit;
}

/** A card with a red border and a red title bar. */
export function AlarmFrame({ visit, style, children }: AlarmFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.dangerFill },
        style,
      ]}
    >
      <View role="alert" style={[styles.titleBar, { backgroundColor: colors.dangerFill }]}>
        <AppIcon icon={Danger} color="onFill" size={20} isFilled />
        <AppText variant="button" color="onFill" style={styles.title}>
          {t("desk.alarm.title")}
        </AppText>
        <AppText variant="secondary" color="onFill" style={styles.time}>
          {formatRecentTime(visit.requestedAt, visit.timezone)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderRadius: radius.card, overflow: "hidden" },
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 14,
  },
  title: { flex: 1, fontSize: 16 },
  time: { maxWidth: "32%", textAlign: "right" },
});
