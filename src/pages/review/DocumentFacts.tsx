import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document, DocumentReviewContext } from "../../api/generated";
import { DocumentDates } from "../../components/documents/DocumentDates";
import { RowGroup } from "../../components/RowGroup";
import { StatusRow } from "../../components/StatusRow";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { formatAmount } from "../../utils/amounts";
import { formatDate, getToday } from "../../utils/calendarDates";

interface DocumentFactsProps {
  document: Document;
  context: DocumentReviewContext;
}

/** The values that the reviewer compares with the file: dates, gap in coverage and amount. */
export function DocumentFacts({ document, context }: DocumentFactsProps): ReactElement {
  const { previousCoverage, minimumComparison } = context;
  const timezone = useFacilityTimezone();
  const hasAmountRow = document.eachOccurrenceAmount !== null || minimumComparison !== null;

  return (
    <>
      <DocumentDates document={document} timezone={timezone} />
      {(previousCoverage || hasAmountRow) && (
        <RowGroup>
          {previousCoverage && <CoverageRow {...previousCoverage} />}
          {hasAmountRow && (
            <AmountRow amount={document.eachOccurrenceAmount} comparison={minimumComparison} />
          )}
        </RowGroup>
      )}
    </>
  );
}

function CoverageRow({
  expiresOn,
  gapDayCount,
}: NonNullable<DocumentReviewContext["previousCoverage"]>): ReactElement {
  const { t } = useTranslation();
  const hasEnded = expiresOn < getToday(useFacilityTimezone());

  return (
    <StatusRow
      tone={gapDayCount === 0 ? "success" : "warning"}
      title={t("approvals.document.coverageGap", { count: gapDayCount })}
      subtitle={t(
        hasEnded ? "approvals.document.previousEnded" : "approvals.document.previousEnds",
        { date: formatDate(expiresOn) },
      )}
    />
  );
}

interface AmountRowProps {
  amount: number | null;
  comparison: DocumentReviewContext["minimumComparison"];
}

function AmountRow({ amount, comparison }: AmountRowProps): ReactElement {
  const { t } = useTranslation();
  const title =
    amount === null
      ? t("approvals.document.noAmount")
      : t("documents.detail.amount", { amount: formatAmount(amount) });
  if (!comparison) return <StatusRow tone="neutral" title={title} />;

  return (
    <StatusRow
      tone={comparison.isMet ? "success" : "danger"}
      title={title}
      subtitle={t(
        comparison.isMet || amount === null
          ? "approvals.document.minimum"
          : "approvals.document.belowMinimum",
        {
          amount: formatAmount(comparison.minimumAmount),
        },
      )}
    />
  );
}
