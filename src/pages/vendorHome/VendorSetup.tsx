import { useNavigation } from "@react-navigation/native";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import UserAdd from "iconsax-react-nativejs/dist/esm/UserAdd";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReadinessTotal, Vendor } from "../../api/generated";
import { SetupChecklist, type SetupStep } from "../../components/SetupChecklist";

interface VendorSetupProps {
  vendor: Vendor;
  totals: ReadinessTotal[];
  hasDocuments: boolean;
}

/** Guides a new vendor. It disappears once every step is done, or someone is cleared anyway. */
export function VendorSetup({
  vendor,
  totals,
  hasDocuments,
}: VendorSetupProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const facilityName = vendor.facilities?.[0]?.name;
  const { employeeCount } = vendor;

  const steps: SetupStep[] = [
    {
      icon: Buildings2,
      title: t("vendorHome.joinFacility"),
      subtitle: facilityName ?? t("vendorHome.setup.joinHint"),
      isDone: facilityName !== undefined,
      onPress: () => navigate("JoinFacility"),
    },
    {
      icon: DocumentUpload,
      title: t("vendorHome.setup.upload"),
      subtitle: t("vendorHome.setup.uploadHint"),
      isDone: hasDocuments,
      onPress: () =>
        navigate("DocumentUpload", {
          ownerType: "vendor",
          ownerId: vendor.id,
          type: "general_liability",
        }),
    },
    {
      icon: UserAdd,
      title: t("vendorHome.setup.enroll"),
      subtitle:
        employeeCount > 0
          ? t("people.employeeCount", { count: employeeCount })
          : t("vendorHome.setup.enrollHint"),
      isDone: employeeCount > 0,
      onPress: () => navigate("PeopleTab"),
    },
    {
      icon: Send2,
      title: t("vendorHome.setup.submit"),
      subtitle: t("vendorHome.setup.submitHint"),
      isDone: totals.some((total) => total.employeeCount > 0),
      onPress: () => navigate("CrewSubmission"),
    },
  ];

  const remainingCount = steps.filter(({ isDone }) => !isDone).length;
  if (remainingCount === 0 || totals.some(({ clearedCount }) => clearedCount > 0)) return null;

  return (
    <SetupChecklist
      title={t("vendorHome.setup.title")}
      subtitle={t("vendorHome.setup.remaining", { count: remainingCount })}
      steps={steps}
    />
  );
}
