import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAskAdminMutation, type Visit } from "../../../api/generated";
import type { ButtonAction } from "../../../components/Button";
import { useMembership } from "../../../hooks/useMembership";
import { showSuccessToast } from "../../../services/toast";

interface AlarmAction extends ButtonAction {
  isDisabled?: boolean;
}

/** What the current role can do about an alarm besides denying it. */
export function useAlarmAction(visit: Visit): AlarmAction | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useMembership();
  const [askAdmin] = useAskAdminMutation();
  const { id, employeeId, locationId, vendorId, failures, adminAskedAt } = visit;

  if (role === "security") {
    return {
      label: adminAskedAt ? t("desk.alarm.adminAsked") : t("desk.alarm.askAdmin"),
      isDisabled: adminAskedAt !== null,
      onPress: async () => {
        await askAdmin({ id }).unwrap();
        showSuccessToast(t("desk.alarm.adminsNotified"));
      },
    };
  }

  const isVendorUnknown = failures.some(
    ({ code, approvalStatus }) =>
      code === "vendor_not_approved" && approvalStatus === "not_submitted",
  );
  if (isVendorUnknown) return null;

  return failures.some(({ code }) => code === "outside_access_window")
    ? {
        label: t("desk.alarm.allowOnce"),
        onPress: () => navigate("AccessOverrideEditor", { employeeId, locationId }),
      }
    : { label: t("desk.alarm.openVendor"), onPress: () => navigate("VendorDetail", { vendorId }) };
}
