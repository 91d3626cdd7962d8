import { useNavigation } from "@react-navigation/native";
import Notification from "iconsax-react-nativejs/dist/esm/Notification";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { useUnreadCount } from "../../hooks/useUnreadCount";
import { formatUnreadCount } from "../../utils/formatUnreadCount";
import { joinDetails } from "../../utils/text";

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <IconButton
      icon={Notification}
      label={joinDetails(t("alerts.title"), count > 0 && formatUnreadCount(count))}
      badgeCount={count}
      onPress={() => navigation.navigate("Alerts")}
    />
  );
}
