import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  type Document,
  type DocumentReviewContext,
  type ReviewDocumentApiArg,
  useReviewDocumentMutation,
} from "../../api/generated";
import { Banner } from "../../components/Banner";
import { ReasonSheet } from "../../components/sheets/ReasonSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";
import { DecisionButtons } from "./DecisionButtons";
import { useIsApprovalDelayed } from "./useIsApprovalDelayed";
import { type ReviewParams, useReviewNavigation } from "./useReviewNavigation";

interface DocumentDecisionProps {
  document: Document;
  context: DocumentReviewContext;
  params: ReviewParams;
}

export function DocumentDecision({
  document,
  context,
  params,
}: DocumentDecisionProps): ReactElement | null {
  const { t } = useTranslation();
  const { leaveDecidedItem } = useReviewNavigation();
  const [reviewDocument] = useReviewDocumentMutation();
  const isApprovalDelayed = useIsApprovalDelayed(params);
  const rejectSheet = useDisclosure();
  const belowMinimumSheet = useDisclosure();

  async function saveDecision(decision: ReviewDocumentApiArg["body"]): Promise<void> {
    await reviewDocument({ id: document.id, body: decision }).unwrap();
    showSuccessToast(t(`approvals.document.decided.${decision.status}`));
    leaveDecidedItem(context.queue, params);
  }

  async function handleApprove(): Promise<void> {
    if (context.minimumComparison?.isMet === false) belowMinimumSheet.open();
    else await saveDecision({ status: "approved" });
  }

  if (document.status === "expired") return null;
  if (context.isOwnRecord) return <Banner tone="accent" message={t("errors.self_review")} />;

  return (
    <>
      <DecisionButtons
        hint={context.liftsLock ? t("approvals.document.liftsLock") : undefined}
        isApproveDisabled={isApprovalDelayed}
        onApprove={document.status === "approved" ? undefined : handleApprove}
        onReject={document.status === "rejected" ? undefined : rejectSheet.open}
      />
      <ReasonSheet
        control={rejectSheet}
        title={t("approvals.document.rejectTitle")}
        message={t("approvals.document.rejectMessage", { name: document.ownerName })}
        suggestions={[
          t("approvals.reason.unreadable"),
          t("approvals.reason.wrongDocument"),
          t("approvals.reason.datesMismatch"),
        ]}
        confirmLabel={t("approvals.document.reject")}
        onConfirm={(reason) => saveDecision({ status: "rejected", reason })}
      />
      <ReasonSheet
        control={belowMinimumSheet}
        title={t("approvals.document.belowMinimumTitle")}
        message={t("errors.below_minimum")}
        suggestions={[t("approvals.reason.umbrellaPolicy"), t("approvals.reason.lowRisk")]}
        confirmLabel={t("approvals.document.approveAnyway")}
        confirmVariant="success"
        onConfirm={(reason) => saveDecision({ status: "approved", reason })}
      />
    </>
  );
}
