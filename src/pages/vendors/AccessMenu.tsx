import { useNavigation } from "@react-navigation/native";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import More from "iconsax-react-nativejs/dist/esm/More";
import PauseCircle from "iconsax-react-nativejs/dist/esm/PauseCircle";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { Vendor, VendorStatus } from "../../api/generated";
import { IconButton } from "../../components/IconButton";
import { type MenuItem, MenuSheet } from "../../components/sheets/MenuSheet";
import { ReasonSheet } from "../../components/sheets/ReasonSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useAccessDecision } from "./useAccessDecision";

type AccessAction = "approve" | "reinstate" | "suspend" | "deny";

const ACTIONS_BY_STATUS: Record<VendorStatus, AccessAction[]> = {
  pending: ["approve", "deny"],
  approved: ["suspend", "deny"],
  locked: ["suspend", "deny"],
  suspended: ["reinstate", "deny"],
  denied: ["approve"],
};

export function AccessMenu({ vendor }: { vendor: Vendor }): ReactElement {
  const { id: vendorId, name, contactEmail, status = "pending" } = vendor;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decideAccess = useAccessDecision(vendorId);
  const menu = useDisclosure();
  const suspendSheet = useDisclosure();
  const denySheet = useDisclosure();
  const approveVendor = (): Promise<void> => decideAccess({ status: "approved" });

  const accessItems: Record<AccessAction, Omit<MenuItem, "label">> = {
    approve: { icon: TickCircle, onPress: approveVendor },
    reinstate: { icon: TickCircle, onPress: approveVendor },
    suspend: { icon: PauseCircle, isDestructive: true, onPress: suspendSheet.open },
    deny: { icon: CloseCircle, isDestructive: true, onPress: denySheet.open },
  };
  const items: MenuItem[] = [
    {
      label: t("approvals.access.addHours"),
      icon: Calendar,
      onPress: () => navigation.navigate("AccessWindowEditor", { vendorId }),
    },
    {
      label: t("approvals.vendor.sendEmail"),
      description: contactEmail,
      icon: Sms,
      onPress: () => Linking.openURL(`mailto:${contactEmail}`),
    },
    ...ACTIONS_BY_STATUS[status].map((action) => ({
      ...accessItems[action],
      label: t(`approvals.access.${action}`),
    })),
  ];

  return (
    <>
      <IconButton icon={More} label={t("common.moreActions")} onPress={menu.open} />
      <MenuSheet control={menu} title={name} items={items} />
      <ReasonSheet
        control={suspendSheet}
        title={t("approvals.access.suspendTitle", { name })}
        message={t("approvals.access.suspendMessage")}
        suggestions={[t("approvals.reason.contractReview"), t("approvals.reason.safetyViolation")]}
        confirmLabel={t("approvals.access.suspend")}
        onConfirm={(reason) => decideAccess({ status: "suspended", reason })}
      />
      <ReasonSheet
        control={denySheet}
        title={t("approvals.access.denyTitle", { name })}
        message={t("approvals.access.denyMessage")}
        suggestions={[t("approvals.reason.noContract"), t("approvals.reason.insufficientCoverage")]}
        confirmLabel={t("approvals.access.deny")}
        onConfirm={(reason) => decideAccess({ status: "denied", reason })}
      />
    </>
  );
}
