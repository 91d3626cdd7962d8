import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useGetExpiryStatusQuery } from "../../api/generated";
import { Button } from "../Button";
import { ExpiryWarningBanner } from "./ExpiryWarningBanner";
import { LockBanner } from "./LockBanner";

const COLLAPSED_WARNING_COUNT = 1;

/** The locks and expiring documents of a vendor admin or an employee. Renders nothing without any. */
export function ExpiryWarnings(): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { locks = [], warnings = [] } = useGetExpiryStatusQuery().currentData ?? {};
  const visibleWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  const hiddenCount = warnings.length - visibleWarnings.length;

  return (
    <>
      {locks.map((lock) => (
        <LockBanner key={lock.facilityId} lock={lock} />
      ))}
      {visibleWarnings.map((warning) => (
        <ExpiryWarningBanner key={warning.document.id} warning={warning} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t("approvals.expiry.showMore", { count: hiddenCount })}
          variant="surface"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
