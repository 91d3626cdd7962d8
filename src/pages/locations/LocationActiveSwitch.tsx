import Login from "iconsax-react-nativejs/dist/esm/Login";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Location, useUpdateLocationMutation } from "../../api/generated";
import { SwitchRow } from "../../components/form/SwitchRow";
import { IconTile } from "../../components/IconTile";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showErrorToast } from "../../services/toast";

export function LocationActiveSwitch({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const confirmSheet = useDisclosure();
  const [updateLocation] = useUpdateLocationMutation();

  function setActive(active: boolean): Promise<Location> {
    return updateLocation({ id: location.id, body: { active } }).unwrap();
  }

  return (
    <>
      <SwitchRow
        label={t("locations.detail.acceptsCheckIns")}
        hint={t("locations.detail.acceptsCheckInsHint")}
        leading={<IconTile icon={Login} tone={location.active ? "success" : "neutral"} />}
        value={location.active}
        onChange={(active) =>
          active ? setActive(true).catch(showErrorToast) : confirmSheet.open()
        }
      />
      <ConfirmSheet
        control={confirmSheet}
        title={t("locations.detail.disableTitle", { name: location.name })}
        message={t("locations.detail.disableMessage")}
        confirmLabel={t("locations.detail.disable")}
        onConfirm={() => setActive(false)}
      />
    </>
  );
}
