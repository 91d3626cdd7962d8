import { useNavigation } from "@react-navigation/native";
import ArchiveBook from "iconsax-react-nativejs/dist/esm/ArchiveBook";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import LocationIcon from "iconsax-react-nativejs/dist/esm/Location";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import User from "iconsax-react-nativejs/dist/esm/User";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useIsUnlimitedAdmin } from "../../hooks/useMembership";
import { useAppSelector } from "../../redux/hooks";
import { selectAccount } from "../../redux/sessionSlice";

export function SettingsLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageStaff = useIsUnlimitedAdmin();
  const invitationCount = useAppSelector(selectAccount)?.invitations.length ?? 0;

  return (
    <RowGroup>
      <Row
        title={t("locations.title")}
        subtitle={t("settings.links.locationsHint")}
        leading={<IconTile icon={LocationIcon} />}
        onPress={() => navigation.navigate("Locations")}
      />
      {canManageStaff && (
        <Row
          title={t("settings.staff.facility.title")}
          subtitle={t("settings.staff.facility.subtitle")}
          leading={<IconTile icon={SecurityUser} />}
          onPress={() => navigation.navigate("Staff")}
        />
      )}
      <Row
        title={t("settings.inviteVendor.title")}
        subtitle={t("settings.inviteVendor.subtitle")}
        leading={<IconTile icon={Briefcase} />}
        onPress={() => navigation.navigate("InviteVendor")}
      />
      <Row
        title={t("audit.title")}
        subtitle={t("audit.subtitle")}
        leading={<IconTile icon={ArchiveBook} />}
        onPress={() => navigation.navigate("AuditTrail")}
      />
      <Row
        title={t("account.title")}
        subtitle={t("settings.links.accountHint")}
        leading={<IconTile icon={User} />}
        trailing={
          invitationCount > 0 && (
            <Badge
              tone="accent"
              icon={Sms}
              label={t("settings.links.invitationCount", { count: invitationCount })}
            />
          )
        }
        onPress={() => navigation.navigate("Account")}
      />
    </RowGroup>
  );
}
