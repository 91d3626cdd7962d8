import { useNavigation } from "@react-navigation/native";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import PauseCircle from "iconsax-react-nativejs/dist/esm/PauseCircle";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Vendor, VendorReadiness } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { LockBanner } from "../../components/expiry/LockBanner";
import { useAccessDecision } from "./useAccessDecision";

interface AccessBannerProps {
  vendor: Vendor;
  readiness: VendorReadiness;
}

/** The vendor's access status, with the admin's next step. */
export function AccessBanner({ vendor, readiness }: AccessBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const decideAccess = useAccessDecision(vendor.id);
  const approveVendor = (): Promise<void> => decideAccess({ status: "approved" });
  const approveAction = { label: t("approvals.access.approve"), onPress: approveVendor };
  const hasUnmetRequirement = readiness.failures.some(({ documentType }) => documentType);

  switch (vendor.status) {
    case "approved":
      return <ActiveBanner vendor={vendor} readiness={readiness} />;
    case "pending":
      return hasUnmetRequirement ? (
        <Banner
          tone="warning"
          title={t("approvals.access.pendingTitle")}
          message={t("approvals.access.pendingMessage")}
        />
      ) : (
        <Banner
          tone="accent"
          icon={ShieldTick}
          title={t("approvals.access.readyTitle")}
          message={t("approvals.access.readyMessage")}
          action={approveAction}
        />
      );
    case "denied":
      return (
        <Banner
          tone="danger"
          title={t("approvals.vendorStatus.denied")}
          message={vendor.reason}
          action={approveAction}
        />
      );
    case "suspended":
      return (
        <Banner
          tone="danger"
          icon={PauseCircle}
          title={t("approvals.vendorStatus.suspended")}
          message={vendor.reason}
          action={{ label: t("approvals.access.reinstate"), onPress: approveVendor }}
        />
      );
    default:
      return vendor.lock ? <LockBanner lock={vendor.lock} /> : null;
  }
}

function ActiveBanner({ vendor, readiness }: AccessBannerProps): ReactElement {
  const { hasAccessHours, readyCount, employeeCount, failures } = readiness;
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (failures.length > 0) {
    return (
      <Banner
        tone="warning"
        title={t("approvals.access.blockedTitle")}
        message={t("approvals.access.blockedMessage")}
      />
    );
  }
  if (!hasAccessHours) {
    return (
      <Banner
        tone="accent"
        icon={Calendar}
        title={t("approvals.access.hoursTitle")}
        message={t("approvals.access.hoursMessage")}
        action={{
          label: t("approvals.access.addHours"),
          onPress: () => navigation.navigate("AccessWindowEditor", { vendorId: vendor.id }),
        }}
      />
    );
  }
  return (
    <Banner
      tone="success"
      title={t("approvals.vendorStatus.approved")}
      message={
        employeeCount > 0
          ? t("approvals.access.clearedCount", { readyCount, count: employeeCount })
          : null
      }
    />
  );
}
