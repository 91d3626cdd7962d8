import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { AccessFailure } from "../api/generated";
import type { ButtonAction } from "../components/Button";
import { useMembership } from "./useMembership";

export interface FailureSubject {
  employeeId: string;
  facilityId: string;
}

type FindFailureFix = (failure: AccessFailure, subject: FailureSubject) => ButtonAction | undefined;

/** For an employee or a vendor admin. A failure that only someone else can resolve has no fix. */
export function useFailureFix(): FindFailureFix {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role, organizationId: vendorId } = useMembership();
  const isVendorAdmin = role === "vendor_admin";

  return ({ code, approvalStatus, ownerType, documentType }, { employeeId, facilityId }) => {
    if (approvalStatus === "pending") return undefined;

    if (ownerType === "employee" || (ownerType === "vendor" && isVendorAdmin)) {
      const ownerId = ownerType === "employee" ? employeeId : vendorId;
      return {
        label: t(code === "document_expired" ? "checkIn.fixes.renew" : "checkIn.fixes.upload"),
        onPress: () =>
          navigate("DocumentUpload", { ownerType, ownerId, type: documentType, facilityId }),
      };
    }
    if (isVendorAdmin && (code === "employee_not_approved" || code === "employee_disabled")) {
      return {
        label: t("checkIn.fixes.open"),
        onPress: () => navigate("EmployeeDetail", { employeeId }),
      };
    }
    if (code === "employee_not_approved" && approvalStatus === "rejected") {
      return { label: t("checkIn.fixes.seeReason"), onPress: () => navigate("EmployeeProfile") };
    }
    return undefined;
  };
}
