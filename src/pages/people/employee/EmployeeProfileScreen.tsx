import { useNavigation } from "@react-navigation/native";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import UserEdit from "iconsax-react-nativejs/dist/esm/UserEdit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetEmployeeQuery } from "../../../api/generated";
import { UploadQueueList } from "../../../components/documents/UploadQueueList";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowCard, RowGroup } from "../../../components/RowGroup";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { Section } from "../../../components/Section";
import { Sheet } from "../../../components/sheets/Sheet";
import { QueryContent } from "../../../components/states/QueryContent";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useMembership } from "../../../hooks/useMembership";
import { FacilityStatusRow } from "./FacilityStatusRow";
import { IdentityCard } from "./IdentityCard";
import { NameForm } from "./NameForm";

export function EmployeeProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: employeeId, organizationName } = useMembership();
  const employeeQuery = useGetEmployeeQuery({ id: employeeId });
  const nameSheet = useDisclosure();

  return (
    <ScrollScreen
      title={t("people.profile.title")}
      subtitle={organizationName}
      onRefresh={employeeQuery.refetch}
    >
      <QueryContent query={employeeQuery} skeleton={{ cardHeights: [140], rowCount: 3 }}>
        {(employee) => (
          <>
            <IdentityCard employee={employee} />
            <UploadQueueList ownerId={employeeId} />
            <Section title={t("people.profile.facilities")}>
              {employee.facilities?.length ? (
                <RowGroup>
                  {employee.facilities.map((facility) => (
                    <FacilityStatusRow key={facility.facilityId} facility={facility} />
                  ))}
                </RowGroup>
              ) : (
                <RowCard
                  title={t("people.profile.noFacilitiesTitle")}
                  subtitle={t("people.profile.noFacilitiesMessage", {
                    vendorName: organizationName,
                  })}
                  leading={<IconTile icon={Buildings2} tone="neutral" />}
                />
              )}
            </Section>
            <Section title={t("people.profile.details")}>
              <RowGroup>
                <Row
                  title={t("people.profile.changeName")}
                  subtitle={t("people.editor.nameHint")}
                  leading={<IconTile icon={UserEdit} />}
                  onPress={nameSheet.open}
                />
                <Row
                  title={t("people.profile.portrait")}
                  subtitle={t("people.profile.portraitHint")}
                  leading={<IconTile icon={Camera} />}
                  onPress={() => navigate("PortraitCapture", { employeeId })}
                />
                <Row
                  title={t("people.pastVisits")}
                  subtitle={t("people.profile.pastVisitsHint")}
                  leading={<IconTile icon={Clock} />}
                  onPress={() => navigate("VisitHistory")}
                />
              </RowGroup>
            </Section>
            <Sheet control={nameSheet} title={t("people.profile.changeName")}>
              <NameForm employee={employee} onSaved={nameSheet.close} />
            </Sheet>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
