import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VendorFacility } from "../../../api/generated";
import { Banner } from "../../../components/Banner";

/** Explains why the facility admits nobody from the vendor. Renders nothing for an active link. */
export function LinkStatusBanner({ facility }: { facility: VendorFacility }): ReactElement | null {
  const { t } = useTranslation();
  const { status, reason } = facility;
  if (status === "approved") return null;

  return (
    <Banner
      tone={status === "pending" ? "warning" : "danger"}
      title={t(`vendorHome.linkStatuses.${status}.title`)}
      message={reason ?? t(`vendorHome.linkStatuses.${status}.message`)}
    />
  );
}
