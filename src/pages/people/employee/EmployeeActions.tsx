import { useNavigation } from "@react-navigation/native";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import More from "iconsax-react-nativejs/dist/esm/More";
import UserRemove from "iconsax-react-nativejs/dist/esm/UserRemove";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Employee, useDisableEmployeeMutation } from "../../../api/generated";
import { IconButton } from "../../../components/IconButton";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { type MenuItem, MenuSheet } from "../../../components/sheets/MenuSheet";
import { useDisclosure } from "../../../hooks/useDisclosure";

export function EmployeeActions({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const menu = useDisclosure();
  const disableSheet = useDisclosure();
  const [disableEmployee] = useDisableEmployeeMutation();
  const { id: employeeId, fullName } = employee;

  const items: MenuItem[] = [
    {
      icon: Edit2,
      label: t("people.editor.editTitle"),
      description: t("people.detail.editHint"),
      onPress: () => navigate("EmployeeEditor", { employeeId }),
    },
    {
      icon: Clock,
      label: t("people.pastVisits"),
      description: t("people.detail.pastVisitsHint"),
      onPress: () => navigate("VisitHistory", { employeeId }),
    },
  ];
  if (employee.status !== "disabled") {
    items.push({
      icon: UserRemove,
      label: t("people.detail.disableEmployee"),
      description: t("people.detail.disableHint"),
      isDestructive: true,
      onPress: disableSheet.open,
    });
  }

  return (
    <>
      <IconButton icon={More} label={t("common.moreActions")} onPress={menu.open} />
      <MenuSheet control={menu} title={fullName} items={items} />
      <ConfirmSheet
        control={disableSheet}
        title={t("people.detail.disableTitle", { fullName })}
        message={t("people.detail.disableMessage")}
        confirmLabel={t("people.detail.disable")}
        onConfirm={() => disableEmployee({ id: employeeId }).unwrap()}
      />
    </>
  );
}
