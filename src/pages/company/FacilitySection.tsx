import { useNavigation } from "@react-navigation/native";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VendorFacility } from "../../api/generated";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { VendorStatusBadge } from "../../components/vendors/VendorStatusBadge";

export function FacilitySection({ facilities }: { facilities: VendorFacility[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t("settings.company.facilities")}>
      <RowGroup>
        {facilities.map(({ facilityId, name, status, reason }) => (
          <Row
            key={facilityId}
            title={name}
            subtitle={reason}
            leading={<IconTile icon={Buildings2} />}
            trailing={<VendorStatusBadge status={status} />}
          />
        ))}
        <Row
          title={t("settings.joinFacility.title")}
          subtitle={t("settings.joinFacility.subtitle")}
          leading={<IconTile icon={Add} tone="neutral" />}
          onPress={() => navigation.navigate("JoinFacility")}
        />
      </RowGroup>
    </Section>
  );
}
