import { useNavigation } from "@react-navigation/native";
import More from "iconsax-react-nativejs/dist/esm/More";
import UserEdit from "iconsax-react-nativejs/dist/esm/UserEdit";
import UserRemove from "iconsax-react-nativejs/dist/esm/UserRemove";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StaffMember, useRemoveStaffMemberMutation } from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { Portrait } from "../../components/Portrait";
import { RowCard } from "../../components/RowGroup";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { type MenuItem, MenuSheet } from "../../components/sheets/MenuSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useMembership } from "../../hooks/useMembership";
import { showSuccessToast } from "../../services/toast";
import { AccessBadges } from "./AccessBadges";

export function StaffMemberRow({ member }: { member: StaffMember }): ReactElement {
  const { id, fullName, email, role, locationIds } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: ownMembershipId, organizationName } = useMembership();
  const menuSheet = useDisclosure();
  const removalSheet = useDisclosure();
  const [removeStaffMember] = useRemoveStaffMemberMutation();
  const name = fullName ?? email;

  async function handleRemove(): Promise<void> {
    await removeStaffMember({ id }).unwrap();
    showSuccessToast(t("settings.staff.removed", { name }));
  }

  const editItem: MenuItem = {
    icon: UserEdit,
    label: t("settings.staff.edit"),
    onPress: () => navigation.navigate("StaffEditor", { membershipId: id }),
  };
  const removeItem: MenuItem = {
    icon: UserRemove,
    label: t("common.remove"),
    isDestructive: true,
    onPress: removalSheet.open,
  };

  return (
    <>
      <RowCard
        title={id === ownMembershipId ? t("settings.staff.you", { name }) : name}
        subtitle={fullName && email}
        leading={<Portrait name={name} />}
        trailing={<AppIcon icon={More} color="textSecondary" />}
        hasChevron={false}
        onPress={menuSheet.open}
      >
        <AccessBadges role={role} locationIds={locationIds} />
      </RowCard>
      <MenuSheet
        control={menuSheet}
        title={name}
        items={role === "vendor_admin" ? [removeItem] : [editItem, removeItem]}
      />
      <ConfirmSheet
        control={removalSheet}
        title={t("settings.staff.removeTitle", { name })}
        message={t("settings.staff.removeMessage", { organizationName })}
        confirmLabel={t("common.remove")}
        onConfirm={handleRemove}
      />
    </>
  );
}
