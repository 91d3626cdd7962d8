import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { formatDailyHours } from "../../utils/accessHours";
import { formatDate } from "../../utils/calendarDates";
import { describeFailure } from "../../utils/describeFailure";
import { RowGroup } from "../RowGroup";
import { StatusRow } from "../StatusRow";

interface AccessChecklistProps {
  visit: Pick<Visit, "failures" | "credentials" | "matchedHours">;
  /** Further rows, shown last. */
  children?: ReactNode;
}

/** The result of a visit's access check, failures first. It has no background of its own. */
export function AccessChecklist({ visit, children }: AccessChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { failures, credentials, matchedHours } = visit;

  return (
    <RowGroup isPlain>
      {failures.map(describeFailure).map(({ title, detail }, index) => (
        <StatusRow key={index} tone="danger" title={title} subtitle={detail} />
      ))}
      {credentials.map(({ ownerType, documentType, expiresOn }) => (
        <StatusRow
          key={ownerType + documentType}
          tone="success"
          title={t(`documentTypes.${documentType}`)}
          subtitle={
            expiresOn
              ? t("access.validThrough", { date: formatDate(expiresOn) })
              : t("access.approved")
          }
        />
      ))}
      {matchedHours && (
        <StatusRow
          tone="success"
          title={matchedHours.isOverride ? t("access.oneTimeAccess") : t("access.scheduled")}
          subtitle={formatDailyHours(matchedHours)}
        />
      )}
      {children}
    </RowGroup>
  );
}
