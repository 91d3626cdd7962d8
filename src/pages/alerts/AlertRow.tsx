import type { Icon } from "iconsax-react-nativejs";
import Alarm from "iconsax-react-nativejs/dist/esm/Alarm";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import ChartSquare from "iconsax-react-nativejs/dist/esm/ChartSquare";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import Login from "iconsax-react-nativejs/dist/esm/Login";
import UserSquare from "iconsax-react-nativejs/dist/esm/UserSquare";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Notification, NotificationKind, SubjectType } from "../../api/generated";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { useMembership } from "../../hooks/useMembership";
import type { Tone } from "../../theme/palettes";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { formatRecentTime } from "../../utils/instants";

const SUBJECT_ICONS: Record<SubjectType, Icon> = {
  visit: Login,
  document: DocumentText,
  vendor: Briefcase,
  employee: UserSquare,
  roll_call: Alarm,
  report: ChartSquare,
};

const KIND_TONES: Partial<Record<NotificationKind, Tone>> = {
  alarm: "danger",
  document_rejected: "danger",
  employee_rejected: "danger",
  evacuation: "danger",
  roll_call_started: "danger",
  vendor_denied: "danger",
  vendor_locked: "danger",
  vendor_suspended: "danger",
  visit_flagged: "danger",
  admin_asked: "warning",
  document_expiring: "warning",
  request_timed_out: "warning",
  request_unanswered: "warning",
  document_approved: "success",
  employee_approved: "success",
  vendor_approved: "success",
  vendor_unlocked: "success",
};

interface AlertRowProps {
  notification: Notification;
  onPress: () => void;
}

export function AlertRow({ notification, onPress }: AlertRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timezone } = useMembership();
  const { kind, subjectType, title, body, createdAt, readAt } = notification;

  return (
    <RowCard
      title={title}
      subtitle={body}
      leading={
        <View style={styles.icon}>
          <IconTile
            icon={kind === "alarm" ? Danger : SUBJECT_ICONS[subjectType]}
            tone={KIND_TONES[kind]}
          />
          {!readAt && (
            <View
              role="img"
              aria-label={t("alerts.unread")}
              style={[
                styles.unreadDot,
                { backgroundColor: colors.accent, borderColor: colors.surface },
              ]}
            />
          )}
        </View>
      }
      titleColor={readAt ? "textSecondary" : "text"}
      hasChevron={false}
      onPress={onPress}
    >
      <AppText variant="badge" color="textSecondary">
        {formatRecentTime(createdAt, timezone ?? undefined)}
      </AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: "flex-start", marginTop: 2 },
  unreadDot: {
    position: "absolute",
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
