import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExpiryWarning } from "../../api/generated";
import { useMembership } from "../../hooks/useMembership";
import { addDays, formatDate } from "../../utils/calendarDates";
import { Banner } from "../Banner";
import { formatDocumentName } from "./formatDocumentName";
import { useRenewalAction } from "./useRenewalAction";

export function ExpiryWarningBanner({ warning }: { warning: ExpiryWarning }): ReactElement {
  const { document, daysLeft, lockoutFacilityNames, hasSubmittedRenewal } = warning;
  const { t } = useTranslation();
  const { role } = useMembership();
  const renewalAction = useRenewalAction(warning);
  const documentName = formatDocumentName(document, role);

  function getMessage(): string {
    if (hasSubmittedRenewal) return t("approvals.expiry.renewalSubmitted");
    if (lockoutFacilityNames.length === 0) {
      return t("approvals.expiry.validThrough", {
        date: formatDate(document.expiresOn, "monthDay"),
      });
    }
    return t("approvals.expiry.locksOut", {
      count: lockoutFacilityNames.length,
      facilityName: lockoutFacilityNames[0],
      date: formatDate(addDays(document.expiresOn, 1), "monthDay"),
    });
  }

  return (
    <Banner
      tone="warning"
      title={
        daysLeft === 0
          ? t("approvals.expiry.endsToday", { documentName })
          : t("approvals.expiry.endsInDays", { documentName, count: daysLeft })
      }
      message={getMessage()}
      action={renewalAction}
    />
  );
}
