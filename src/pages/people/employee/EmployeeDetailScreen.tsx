import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useEnableEmployeeMutation, useGetEmployeeQuery } from "../../../api/generated";
import { useOwnerDocumentList } from "../../../api/lists/documents";
import { combineQueries, getVisibleData } from "../../../api/QueryResult";
import { Banner } from "../../../components/Banner";
import { RequirementList } from "../../../components/documents/RequirementList";
import { UploadQueueList } from "../../../components/documents/UploadQueueList";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { Section } from "../../../components/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import { toneIcons } from "../../../components/toneIcons";
import { useOwnVendorQuery } from "../../../hooks/useOwnVendorQuery";
import { NoFacilityState } from "../NoFacilityState";
import { DocumentSection } from "./DocumentSection";
import { EmployeeActions } from "./EmployeeActions";
import { IdentityCard } from "./IdentityCard";
import { SignInSection } from "./SignInSection";
import { SubmissionRow } from "./SubmissionRow";

export function EmployeeDetailScreen({
  route,
}: StaticScreenProps<{ employeeId: string }>): ReactElement {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const [enableEmployee] = useEnableEmployeeMutation();
  const employeeQuery = useGetEmployeeQuery({ id: employeeId });
  const vendorQuery = useOwnVendorQuery();
  const documentList = useOwnerDocumentList(employeeId);
  const query = combineQueries(combineQueries(employeeQuery, vendorQuery), documentList);
  const loadedEmployee = getVisibleData(employeeQuery);

  return (
    <ScrollScreen
      title={t("people.detail.title")}
      subtitle={loadedEmployee?.vendorName}
      actions={loadedEmployee && <EmployeeActions employee={loadedEmployee} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={{ cardHeights: [140], rowCount: 4 }}>
        {([[employee, vendor], documents]) => (
          <>
            {employee.status === "disabled" && (
              <Banner
                tone="warning"
                icon={toneIcons.neutral}
                title={t("people.detail.disabledTitle")}
                message={t("people.detail.disabledMessage")}
                action={{
                  label: t("people.detail.enable"),
                  onPress: () => enableEmployee({ id: employeeId }).unwrap(),
                }}
              />
            )}
            <IdentityCard employee={employee} />
            <UploadQueueList ownerId={employeeId} />
            <Section title={t("people.detail.facilities")}>
              {vendor.facilities?.length ? (
                <RowGroup>
                  {vendor.facilities.map((facility) => (
                    <SubmissionRow
                      key={facility.facilityId}
                      employee={employee}
                      facility={facility}
                    />
                  ))}
                </RowGroup>
              ) : (
                <NoFacilityState />
              )}
            </Section>
            <RequirementList ownerType="employee" ownerId={employeeId} />
            <DocumentSection employeeId={employeeId} documents={documents} />
            <SignInSection employee={employee} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
