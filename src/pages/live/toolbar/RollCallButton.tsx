import { useNavigation } from "@react-navigation/native";
import Alarm from "iconsax-react-nativejs/dist/esm/Alarm";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { StartRollCallSheet } from "../../../components/rollCall/StartRollCallSheet";
import { useActiveRollCall } from "../../../components/rollCall/useActiveRollCall";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { ToolbarButton } from "./ToolbarButton";

/** Opens the running roll call, or offers to start one. */
export function RollCallButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const startSheet = useDisclosure();
  const activeRollCall = useActiveRollCall();

  function handlePress(): void {
    if (activeRollCall) navigate("RollCall", { rollCallId: activeRollCall.id });
    else startSheet.open();
  }

  function openHistory(): void {
    startSheet.close();
    navigate("RollCallHistory");
  }

  return (
    <>
      <ToolbarButton icon={Alarm} label={t("live.rollCall")} isEmergency onPress={handlePress} />
      <StartRollCallSheet control={startSheet}>
        <Button
          label={t("rollCall.history.button")}
          variant="text"
          isCompact
          onPress={openHistory}
        />
      </StartRollCallSheet>
    </>
  );
}
