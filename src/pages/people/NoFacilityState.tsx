import { useNavigation } from "@react-navigation/native";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/states/EmptyState";

export function NoFacilityState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={Buildings2}
      title={t("people.noFacilityTitle")}
      message={t("people.noFacilityMessage")}
      action={{
        label: t("vendorHome.joinFacility"),
        onPress: () => navigation.navigate("JoinFacility"),
      }}
    />
  );
}
