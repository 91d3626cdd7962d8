import Lock from "iconsax-react-nativejs/dist/esm/Lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VendorLock } from "../../api/generated";
import { useMembership } from "../../hooks/useMembership";
import { formatDate } from "../../utils/calendarDates";
import { Banner } from "../Banner";
import { formatDocumentName } from "./formatDocumentName";
import { useRenewalAction } from "./useRenewalAction";

/** Names the document that caused a lock, and what lifts it, to the facility or to the vendor. */
export function LockBanner({ lock }: { lock: VendorLock }): ReactElement {
  const { facilityName, document, hasSubmittedRenewal } = lock;
  const { t } = useTranslation();
  const { role } = useMembership();
  const renewalAction = useRenewalAction(lock);
  const audience = role === "admin" ? "facility" : "vendor";

  const cause = document
    ? t("approvals.lock.cause", {
        documentName: formatDocumentName(document, role),
        date: formatDate(document.expiresOn, "monthDay"),
      })
    : t("approvals.lock.coworkerCause");
  const remedy = t(
    `approvals.lock.${audience}.${hasSubmittedRenewal ? "renewalSubmitted" : "renewalMissing"}`,
  );

  return (
    <Banner
      tone="danger"
      icon={Lock}
      title={t(`approvals.lock.${audience}.title`, { facilityName })}
      message={`${cause} ${remedy}`}
      action={renewalAction}
    />
  );
}
