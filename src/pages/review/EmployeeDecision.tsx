import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type Employee,
  type EmployeeReviewContext,
  type ReviewEmployeeApiArg,
  useReviewEmployeeMutation,
} from "../../api/generated";
import { Banner } from "../../components/Banner";
import { ReasonSheet } from "../../components/sheets/ReasonSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";
import { DecisionButtons } from "./DecisionButtons";
import { useIsApprovalDelayed } from "./useIsApprovalDelayed";
import { type ReviewParams, useReviewNavigation } from "./useReviewNavigation";

interface EmployeeDecisionProps {
  employee: Employee;
  context: EmployeeReviewContext;
  params: ReviewParams;
}

export function EmployeeDecision({
  employee,
  context,
  params,
}: EmployeeDecisionProps): ReactElement | null {
  const { id, fullName: name, portraitId, status } = employee;
  const { t } = useTranslation();
  const { leaveDecidedItem } = useReviewNavigation();
  const [reviewEmployee] = useReviewEmployeeMutation();
  const isApprovalDelayed = useIsApprovalDelayed(params);
  const rejectSheet = useDisclosure();
  const canApprove = status !== "approved" && portraitId !== null;

  async function saveDecision(decision: ReviewEmployeeApiArg["body"]): Promise<void> {
    await reviewEmployee({ id, body: { ...decision, portraitId } }).unwrap();
    showSuccessToast(t(`approvals.employee.decided.${decision.status}`, { name }));
    leaveDecidedItem(context.queue, params);
  }

  function getHint(): string | undefined {
    if (portraitId === null) return t("approvals.employee.needsPortrait");
    if (status !== "pending") return undefined;
    return context.documentFailures.length > 0
      ? t("approvals.employee.needsDocuments")
      : t("approvals.access.readyMessage");
  }

  if (status === "disabled") return null;
  if (context.isOwnRecord) return <Banner tone="accent" message={t("errors.self_review")} />;

  return (
    <>
      <DecisionButtons
        hint={getHint()}
        isApproveDisabled={isApprovalDelayed}
        onApprove={canApprove ? () => saveDecision({ status: "approved" }) : undefined}
        onReject={status === "rejected" ? undefined : rejectSheet.open}
      />
      <ReasonSheet
        control={rejectSheet}
        title={t("approvals.employee.rejectTitle", { name })}
        message={t("approvals.employee.rejectMessage")}
        suggestions={[
          t("approvals.reason.portraitMismatch"),
          t("approvals.reason.portraitUnclear"),
        ]}
        confirmLabel={t("approvals.employee.reject")}
        onConfirm={(reason) => saveDecision({ status: "rejected", reason })}
      />
    </>
  );
}
