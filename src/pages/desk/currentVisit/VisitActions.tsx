import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDecideVisitMutation, type Visit } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Columns } from "../../../components/Columns";
import { Sheet } from "../../../components/sheets/Sheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { playHaptic } from "../../../services/haptics";
import { showInfoToast, showSuccessToast } from "../../../services/toast";
import { getFirstName } from "../../../utils/text";
import { DenyForm } from "./DenyForm";
import { useAlarmAction } from "./useAlarmAction";

interface VisitActionsProps {
  visit: Visit;
  isGrantDisabled: boolean;
  onDecided: () => void;
}

export function VisitActions({
  visit,
  isGrantDisabled,
  onDecided,
}: VisitActionsProps): ReactElement {
  const { t } = useTranslation();
  const [decideVisit] = useDecideVisitMutation();
  const denySheet = useDisclosure();
  const alarmAction = useAlarmAction(visit);
  const buttonStyle = useIsWideLayout() && styles.largeButton;
  const denyAction = { label: t("desk.deny.open"), onPress: denySheet.open };

  async function grantEntry(): Promise<void> {
    const name = visit.employeeName;
    const { state } = await decideVisit({ id: visit.id, body: { decision: "grant" } }).unwrap();
    if (state === "alarm") return showInfoToast(t("desk.request.noLongerCleared", { name }));

    playHaptic("success");
    showSuccessToast(t("desk.request.granted", { name }));
    onDecided();
  }

  return (
    <>
      {visit.state === "alarm" ? (
        <Columns weights={[11, 10]}>
          {alarmAction && <Button {...alarmAction} variant="secondary" style={buttonStyle} />}
          <Button {...denyAction} variant="danger" style={buttonStyle} />
        </Columns>
      ) : (
        <Columns weights={[2, 3]}>
          <Button {...denyAction} variant="dangerTint" style={buttonStyle} />
          <Button
            label={t("desk.request.grant")}
            icon={TickCircle}
            variant="success"
            isDisabled={isGrantDisabled}
            onPress={grantEntry}
            style={buttonStyle}
          />
        </Columns>
      )}
      <Sheet
        control={denySheet}
        title={t("desk.deny.title")}
        subtitle={t("desk.deny.subtitle", { name: getFirstName(visit.employeeName) })}
      >
        <DenyForm visit={visit} onDecided={onDecided} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  largeButton: { minHeight: 72 },
});
