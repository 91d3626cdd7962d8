import { useNavigation } from "@react-navigation/native";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StaffMember } from "../../api/generated";
import { useStaffList } from "../../api/lists/staff";
import { combineQueries } from "../../api/QueryResult";
import { IdentityHeader } from "../../components/account/IdentityHeader";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Portrait } from "../../components/Portrait";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { Section } from "../../components/Section";
import { QueryContent } from "../../components/states/QueryContent";
import { useOwnVendorQuery } from "../../hooks/useOwnVendorQuery";
import { sizes } from "../../theme/tokens";
import { FacilitySection } from "./FacilitySection";
import { InviteCodeSection } from "./InviteCodeSection";

export function CompanyProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = combineQueries(useOwnVendorQuery(), useStaffList());

  return (
    <ScrollScreen
      title={t("settings.company.title")}
      subtitle={t("settings.company.subtitle")}
      actions={
        <IconButton
          icon={Edit2}
          label={t("settings.company.edit")}
          onPress={() => navigation.navigate("CompanyEditor")}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={{ rowCount: 5 }}>
        {([vendor, admins]) => (
          <>
            <Card>
              <IdentityHeader
                leading={<IconTile icon={Briefcase} size={sizes.button} />}
                name={vendor.name}
                detail={vendor.contactEmail}
              />
            </Card>
            <FacilitySection facilities={vendor.facilities ?? []} />
            <AdminSection admins={admins} />
            {vendor.inviteCode && <InviteCodeSection inviteCode={vendor.inviteCode} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function AdminSection({ admins }: { admins: StaffMember[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section
      title={t("settings.staff.vendor.title")}
      action={{ label: t("settings.company.manage"), onPress: () => navigation.navigate("Staff") }}
    >
      <RowGroup>
        {admins.map(({ id, fullName, email }) => (
          <Row
            key={id}
            title={fullName ?? email}
            subtitle={fullName && email}
            leading={<Portrait name={fullName ?? email} size={sizes.iconTile} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
