import { useNavigation } from "@react-navigation/native";
import SearchNormal1 from "iconsax-react-nativejs/dist/esm/SearchNormal1";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card";
import { useMembership } from "../../../hooks/useMembership";
import { joinDetails } from "../../../utils/text";
import { ExportButton } from "./ExportButton";
import { RollCallButton } from "./RollCallButton";
import { ToolbarButton } from "./ToolbarButton";

interface ToolbarProps {
  /** The board's location filter. */
  locationId: string | undefined;
  waitingCount: number;
}

export function Toolbar({ locationId, waitingCount }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAdmin = useMembership().role === "admin";
  const waitingText = waitingCount > 0 && t("desk.waitingCount", { count: waitingCount });

  return (
    <Card style={styles.toolbar}>
      {isAdmin && (
        <ToolbarButton
          icon={SecurityUser}
          label={t("tabs.DeskTab")}
          accessibilityLabel={joinDetails(t("tabs.DeskTab"), waitingText)}
          badgeCount={waitingCount}
          onPress={() => navigate("Desk")}
        />
      )}
      <ToolbarButton
        icon={SearchNormal1}
        label={t("common.search")}
        onPress={() => navigate("OnSiteSearch")}
      />
      {isAdmin && <ExportButton locationId={locationId} />}
      <RollCallButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: 0 },
});
