import { useNavigation } from "@react-navigation/native";
import Alarm from "iconsax-react-nativejs/dist/esm/Alarm";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Columns";
import { StartRollCallSheet } from "../../components/rollCall/StartRollCallSheet";
import { useActiveRollCall } from "../../components/rollCall/useActiveRollCall";
import { useDisclosure } from "../../hooks/useDisclosure";

/** Hidden while a roll call is running, when RollCallBanner is shown instead. */
export function RollCallButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSheet = useDisclosure();
  const activeRollCall = useActiveRollCall();

  return (
    <>
      {!activeRollCall && (
        <Columns weights={[5, 3]}>
          <Button
            label={t("rollCall.start.button")}
            variant="dangerTint"
            icon={Alarm}
            onPress={startSheet.open}
          />
          <Button
            label={t("rollCall.history.button")}
            variant="surface"
            onPress={() => navigation.navigate("RollCallHistory")}
          />
        </Columns>
      )}
      <StartRollCallSheet control={startSheet} />
    </>
  );
}
