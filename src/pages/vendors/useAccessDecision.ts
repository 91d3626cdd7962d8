import { useTranslation } from "react-i18next";
import { type DecideVendorAccessApiArg, useDecideVendorAccessMutation } from "../../api/generated";
import { showSuccessToast } from "../../services/toast";

export function useAccessDecision(
  vendorId: string,
): (decision: DecideVendorAccessApiArg["body"]) => Promise<void> {
  const { t } = useTranslation();
  const [decideVendorAccess] = useDecideVendorAccessMutation();

  return async (decision) => {
    await decideVendorAccess({ id: vendorId, body: decision }).unwrap();
    showSuccessToast(t(`approvals.access.decided.${decision.status}`));
  };
}
