import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api, useStartRollCallMutation } from "../../api/generated";
import { useAppDispatch } from "../../redux/hooks";
import { Button } from "../Button";
import { Sheet, type SheetControl } from "../sheets/Sheet";

interface StartRollCallSheetProps {
  control: SheetControl;
  /** Shown below the buttons. */
  children?: ReactNode;
}

export function StartRollCallSheet({ control, children }: StartRollCallSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [startRollCall] = useStartRollCallMutation();

  async function handleStart(): Promise<void> {
    const rollCall = await startRollCall().unwrap();
    // With the response cached, marking can begin even if the signal is lost now.
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: "getRollCall", arg: { id: rollCall.id }, value: rollCall },
      ]),
    );
    control.close();
    navigation.navigate("RollCall", { rollCallId: rollCall.id });
  }

  return (
    <Sheet
      control={control}
      title={t("rollCall.start.title")}
      subtitle={t("rollCall.start.message")}
    >
      <Button label={t("rollCall.start.button")} variant="danger" onPress={handleStart} />
      <Button label={t("common.cancel")} variant="secondary" onPress={control.close} />
      {children}
    </Sheet>
  );
}
