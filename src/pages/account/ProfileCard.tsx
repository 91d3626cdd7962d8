import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Account } from "../../api/generated";
import { IdentityHeader } from "../../components/account/IdentityHeader";
import { NameForm } from "../../components/account/NameForm";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Portrait } from "../../components/Portrait";
import { Sheet } from "../../components/sheets/Sheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useMembership } from "../../hooks/useMembership";
import { sizes } from "../../theme/tokens";

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { fullName, email } = account;
  const { t } = useTranslation();
  const { role } = useMembership();
  const nameSheet = useDisclosure();

  return (
    <Card>
      <IdentityHeader
        leading={<Portrait name={fullName ?? email} size={sizes.button} />}
        name={fullName ?? t("account.name.missing")}
        detail={email}
        trailing={
          <IconButton
            icon={Edit2}
            label={t("account.name.edit")}
            variant="accent"
            onPress={nameSheet.open}
          />
        }
      />
      <Sheet control={nameSheet} title={t("account.name.edit")}>
        <NameForm
          initialName={fullName ?? ""}
          hint={role === "employee" ? t("account.name.employeeHint") : undefined}
          submitLabel={t("common.save")}
          onSaved={nameSheet.close}
        />
      </Sheet>
    </Card>
  );
}
