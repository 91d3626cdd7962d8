import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NameForm } from "../../components/account/NameForm";
import { IconButton } from "../../components/IconButton";
import { Sheet } from "../../components/sheets/Sheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useMembership } from "../../hooks/useMembership";

export function EditNameButton({ initialName }: { initialName: string }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon={Edit2} label={t("account.name.edit")} onPress={sheet.open} />
      <Sheet control={sheet} title={t("account.name.edit")}>
        <NameForm
          initialName={initialName}
          hint={role === "employee" ? t("account.name.employeeHint") : undefined}
          submitLabel={t("common.save")}
          onSaved={sheet.close}
        />
      </Sheet>
    </>
  );
}
