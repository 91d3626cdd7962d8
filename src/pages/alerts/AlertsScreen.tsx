import NotificationIcon from "iconsax-react-nativejs/dist/esm/Notification";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type Notification,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from "../../api/generated";
import { useNotificationList } from "../../api/lists/notifications";
import { IconButton } from "../../components/IconButton";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { useOpenSubject } from "../../hooks/useOpenSubject";
import { useUnreadCount } from "../../hooks/useUnreadCount";
import { formatUnreadCount } from "../../utils/formatUnreadCount";
import { AlertRow } from "./AlertRow";

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const notificationList = useNotificationList();
  const unreadCount = useUnreadCount();
  const openSubject = useOpenSubject();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  function openNotification(notification: Notification): void {
    if (!notification.readAt) void markRead({ id: notification.id });
    openSubject(notification);
  }

  return (
    <ListScreen
      title={t("alerts.title")}
      subtitle={unreadCount > 0 ? formatUnreadCount(unreadCount) : t("alerts.subtitle")}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon={TickCircle}
            label={t("alerts.markAllRead")}
            onPress={() => markAllRead().unwrap()}
          />
        )
      }
      list={notificationList}
      renderItem={(notification) => (
        <AlertRow notification={notification} onPress={() => openNotification(notification)} />
      )}
      emptyState={
        <EmptyState
          icon={NotificationIcon}
          title={t("alerts.emptyTitle")}
          message={t("alerts.emptyMessage")}
        />
      }
    />
  );
}
