import { useNavigation } from "@react-navigation/native";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import More from "iconsax-react-nativejs/dist/esm/More";
import People from "iconsax-react-nativejs/dist/esm/People";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import { MenuSheet } from "../../components/sheets/MenuSheet";
import { useDisclosure } from "../../hooks/useDisclosure";

export function PeopleMenu(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const menu = useDisclosure();

  return (
    <>
      <IconButton icon={More} label={t("common.moreActions")} onPress={menu.open} />
      <MenuSheet
        control={menu}
        title={t("people.title")}
        items={[
          {
            icon: Send2,
            label: t("people.crew.title"),
            description: t("people.crew.description"),
            onPress: () => navigate("CrewSubmission"),
          },
          {
            icon: DocumentUpload,
            label: t("people.import.title"),
            description: t("people.import.subtitle"),
            onPress: () => navigate("EmployeeImport"),
          },
          {
            icon: People,
            label: t("people.groups.title"),
            description: t("people.groups.subtitle"),
            onPress: () => navigate("Groups"),
          },
        ]}
      />
    </>
  );
}
