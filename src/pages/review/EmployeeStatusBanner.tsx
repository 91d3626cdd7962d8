import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Employee, EmployeeReviewContext } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";

interface EmployeeStatusBannerProps {
  employee: Employee;
  lastRejection: EmployeeReviewContext["lastRejection"];
}

/** Renders nothing for an employee who awaits review and has never been rejected. */
export function EmployeeStatusBanner({
  employee: { status, reason },
  lastRejection,
}: EmployeeStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const timezone = useFacilityTimezone();

  if (status === "approved")
    return <Banner tone="success" title={t("approvals.review.approved")} />;
  if (status === "rejected")
    return <Banner tone="danger" title={t("approvals.review.rejected")} message={reason} />;
  if (status === "disabled")
    return <Banner tone="danger" title={t("approvals.employee.disabled")} />;
  if (!lastRejection) return null;

  const date = formatDate(getLocalDate(lastRejection.rejectedAt, timezone));
  return (
    <Banner
      tone="warning"
      title={t("approvals.employee.rejectedBefore", { date })}
      message={joinDetails(lastRejection.reason, lastRejection.reviewerName)}
    />
  );
}
