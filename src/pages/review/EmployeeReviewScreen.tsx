import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Key from "iconsax-react-nativejs/dist/esm/Key";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetEmployeeQuery, useGetEmployeeReviewContextQuery } from "../../api/generated";
import { useOwnerDocumentList } from "../../api/lists/documents";
import { combineQueries, getVisibleData } from "../../api/QueryResult";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { SharedDocumentSection } from "../../components/vendors/SharedDocumentSection";
import { joinDetails } from "../../utils/text";
import { EmployeeDecision } from "./EmployeeDecision";
import { EmployeeStatusBanner } from "./EmployeeStatusBanner";
import { formatQueuePosition } from "./formatQueuePosition";
import { IdentityComparison } from "./IdentityComparison";
import type { ReviewParams } from "./useReviewNavigation";

export function EmployeeReviewScreen({
  route,
}: StaticScreenProps<{ employeeId: string } & ReviewParams>): ReactElement {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employeeQuery = combineQueries(
    useGetEmployeeQuery({ id: employeeId }),
    useGetEmployeeReviewContextQuery({ id: employeeId }),
  );
  const reviewQuery = combineQueries(employeeQuery, useOwnerDocumentList(employeeId));
  const [loadedEmployee, loadedContext] = getVisibleData(reviewQuery)?.[0] ?? [];

  return (
    <ScrollScreen
      title={loadedEmployee?.fullName ?? t("roles.employee")}
      subtitle={joinDetails(
        loadedEmployee?.vendorName,
        loadedContext?.queue
          ? formatQueuePosition(t, loadedContext.queue)
          : loadedEmployee?.groupName,
      )}
      footer={
        loadedEmployee &&
        loadedContext && (
          <EmployeeDecision
            employee={loadedEmployee}
            context={loadedContext}
            params={route.params}
          />
        )
      }
      onRefresh={reviewQuery.refetch}
    >
      <QueryContent query={reviewQuery} skeleton={{ cardHeights: [240], rowCount: 2 }}>
        {([[employee, context], documents]) => (
          <>
            <EmployeeStatusBanner employee={employee} lastRejection={context.lastRejection} />
            <IdentityComparison employee={employee} documents={documents} />
            <SharedDocumentSection
              title={t("approvals.employee.documents")}
              documents={documents}
              failures={context.documentFailures}
            />
            {employee.status === "approved" && (
              <RowCard
                title={t("approvals.employee.allowOnce")}
                subtitle={t("approvals.employee.allowOnceHint")}
                leading={<IconTile icon={Key} />}
                onPress={() => navigation.navigate("AccessOverrideEditor", { employeeId })}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
