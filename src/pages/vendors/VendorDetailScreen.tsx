import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetVendorQuery, useGetVendorReadinessQuery } from "../../api/generated";
import { useOwnerDocumentList } from "../../api/lists/documents";
import { useEmployeeList } from "../../api/lists/employees";
import { combineQueries } from "../../api/QueryResult";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { SharedDocumentSection } from "../../components/vendors/SharedDocumentSection";
import { joinDetails } from "../../utils/text";
import { AccessBanner } from "./AccessBanner";
import { AccessMenu } from "./AccessMenu";
import { EmployeeSection } from "./EmployeeSection";
import { EntryFailureSection } from "./EntryFailureSection";

export function VendorDetailScreen({
  route,
}: StaticScreenProps<{ vendorId: string }>): ReactElement {
  const { vendorId } = route.params;
  const { t } = useTranslation();
  const vendorQuery = useGetVendorQuery({ id: vendorId });
  const detailQuery = combineQueries(
    combineQueries(vendorQuery, useGetVendorReadinessQuery({ id: vendorId })),
    combineQueries(
      useOwnerDocumentList(vendorId),
      useEmployeeList({ vendorId, isDisabled: "false" }),
    ),
  );
  const loadedVendor = vendorQuery.currentData;

  return (
    <ScrollScreen
      title={loadedVendor?.name ?? t("approvals.vendor.title")}
      subtitle={
        loadedVendor &&
        joinDetails(
          t("approvals.vendor.employeeCount", { count: loadedVendor.employeeCount }),
          loadedVendor.groupCount > 0 &&
            t("approvals.vendor.groupCount", { count: loadedVendor.groupCount }),
        )
      }
      actions={loadedVendor && <AccessMenu vendor={loadedVendor} />}
      onRefresh={detailQuery.refetch}
    >
      <QueryContent query={detailQuery} skeleton={{ cardHeights: [96], rowCount: 5 }}>
        {([[vendor, readiness], [documents, employees]]) => (
          <>
            <AccessBanner vendor={vendor} readiness={readiness} />
            <SharedDocumentSection
              title={t("approvals.vendor.documents")}
              documents={documents}
              failures={readiness.failures}
            />
            <EmployeeSection vendor={vendor} employees={employees} />
            <EntryFailureSection vendorId={vendorId} readiness={readiness} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
