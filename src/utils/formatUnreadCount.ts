import { i18n } from "../i18n/i18n";
import { formatCount } from "./formatCount";

export function formatUnreadCount(unreadCount: number): string {
  return i18n.t("alerts.unreadCount", { countText: formatCount(unreadCount) });
}
