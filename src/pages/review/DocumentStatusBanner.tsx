import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document } from "../../api/generated";
import { Banner } from "../../components/Banner";

/** Renders nothing for an unexpired document that awaits review. */
export function DocumentStatusBanner({ document }: { document: Document }): ReactElement | null {
  const { t } = useTranslation();

  switch (document.reviews[0]?.validity) {
    case "valid":
      return (
        <Banner tone="success" title={t("approvals.review.approved")} message={document.reason} />
      );
    case "not_yet_valid":
      return (
        <Banner
          tone="success"
          title={t("approvals.review.approved")}
          message={t("approvals.document.notYetValid")}
        />
      );
    case "rejected":
      return (
        <Banner tone="danger" title={t("approvals.review.rejected")} message={document.reason} />
      );
    case "expired":
      return (
        <Banner
          tone="danger"
          title={t("approvals.document.expiredTitle")}
          message={t("approvals.document.expiredMessage")}
        />
      );
    default:
      return null;
  }
}
