import { useNavigation } from "@react-navigation/native";
import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import UserSearch from "iconsax-react-nativejs/dist/esm/UserSearch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useMembership } from "../../hooks/useMembership";

export function DeskLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useMembership();

  return (
    <RowGroup>
      <Row
        title={t("desk.byName.title")}
        subtitle={t("desk.byName.subtitle")}
        leading={<IconTile icon={UserSearch} />}
        onPress={() => navigate("CheckInByName")}
      />
      {role === "admin" && (
        <Row
          title={t("desk.override.title")}
          subtitle={t("desk.override.subtitle")}
          leading={<IconTile icon={Timer1} />}
          onPress={() => navigate("AccessOverrideEditor")}
        />
      )}
    </RowGroup>
  );
}
