import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { useStackNavigation } from "../../hooks/useStackNavigation";

/** Replaces the back button of a form that a browser reload has made the stack's only screen. */
export function ChoicesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={ArrowLeft2}
      label={t("common.back")}
      onPress={() => navigation.replace("Onboarding")}
    />
  );
}
