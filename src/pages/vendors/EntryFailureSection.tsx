import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessFailure, VendorReadiness } from "../../api/generated";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { StatusRow } from "../../components/StatusRow";
import type { Tone } from "../../theme/palettes";
import { describeFailure } from "../../utils/describeFailure";
import { isAwaitingReview } from "../../utils/describeReadiness";
import { joinDetails } from "../../utils/text";

interface EntryFailureSectionProps {
  vendorId: string;
  readiness: VendorReadiness;
}

/** What would make a scan by the vendor's employees fail. */
export function EntryFailureSection({
  vendorId,
  readiness,
}: EntryFailureSectionProps): ReactElement | null {
  const { failures, hasAccessHours, blockedEmployees, employeeCount, readyCount } = readiness;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unlistedCount = employeeCount - readyCount - blockedEmployees.length;
  if (failures.length === 0 && hasAccessHours && blockedEmployees.length === 0) return null;

  return (
    <Section title={t("approvals.entry.title")}>
      <RowGroup>
        {failures.map((failure) => {
          const { title, detail } = describeFailure(failure);
          return (
            <StatusRow key={title} tone={getTone([failure])} title={title} subtitle={detail} />
          );
        })}
        {!hasAccessHours && (
          <StatusRow
            tone="danger"
            title={t("approvals.entry.noHours")}
            subtitle={t("approvals.entry.noHoursHint")}
            onPress={() => navigation.navigate("AccessWindowEditor", { vendorId })}
          />
        )}
        {blockedEmployees.map((employee) => (
          <StatusRow
            key={employee.employeeId}
            tone={getTone(employee.failures)}
            title={employee.employeeName}
            subtitle={joinDetails(
              ...employee.failures.map((failure) => describeFailure(failure).title),
            )}
            onPress={() =>
              navigation.navigate("EmployeeReview", {
                employeeId: employee.employeeId,
                afterDecision: "back",
              })
            }
          />
        ))}
        {unlistedCount > 0 && (
          <StatusRow
            tone="neutral"
            title={t("approvals.entry.moreEmployees", { count: unlistedCount })}
            onPress={() => navigation.navigate("VendorEmployees", { vendorId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function getTone(failures: AccessFailure[]): Tone {
  return failures.every(isAwaitingReview) ? "warning" : "danger";
}
