import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { api, useStartRollCallMutation } from "../../api/generated";
import { useAppDispatch } from "../../redux/hooks";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import type { SheetControl } from "../sheets/Sheet";

export function StartRollCallSheet({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [startRollCall] = useStartRollCallMutation();

  async function handleConfirm(): Promise<void> {
    const rollCall = await startRollCall().unwrap();
    // With the response cached, marking can begin even if the signal is lost now.
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: "getRollCall", arg: { id: rollCall.id }, value: rollCall },
      ]),
    );
    navigation.navigate("RollCall", { rollCallId: rollCall.id });
  }

  return (
    <ConfirmSheet
      control={control}
      title={t("rollCall.start.title")}
      message={t("rollCall.start.message")}
      confirmLabel={t("rollCall.start.button")}
      onConfirm={handleConfirm}
    />
  );
}
