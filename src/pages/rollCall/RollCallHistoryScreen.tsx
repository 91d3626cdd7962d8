import { useNavigation } from "@react-navigation/native";
import Alarm from "iconsax-react-nativejs/dist/esm/Alarm";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RollCallSummary } from "../../api/generated";
import { useRollCallList } from "../../api/lists/rollCalls";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { StartRollCallSheet } from "../../components/rollCall/StartRollCallSheet";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { WrapRow } from "../../components/WrapRow";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { joinDetails } from "../../utils/text";
import { describeOutcome, formatDuration, formatRecordTime } from "./rollCallText";

export function RollCallHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const rollCallList = useRollCallList();
  const startSheet = useDisclosure();

  return (
    <>
      <ListScreen
        title={t("rollCall.history.title")}
        subtitle={t("rollCall.history.subtitle")}
        list={rollCallList}
        renderItem={(rollCall) => <RollCallRow rollCall={rollCall} />}
        emptyState={
          <EmptyState
            icon={Alarm}
            title={t("rollCall.history.emptyTitle")}
            message={t("rollCall.history.emptyMessage")}
            action={{ label: t("rollCall.start.button"), onPress: startSheet.open }}
          />
        }
      />
      <StartRollCallSheet control={startSheet} />
    </>
  );
}

function RollCallRow({ rollCall }: { rollCall: RollCallSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezone = useFacilityTimezone();
  const { id, startedAt, endedAt, durationSeconds, safeCount, entryCount } = rollCall;

  return (
    <RowCard
      title={formatRecordTime(startedAt, timezone)}
      subtitle={joinDetails(
        t("rollCall.progress", { safeCount, entryCount }),
        durationSeconds !== null && formatDuration(durationSeconds),
      )}
      leading={<IconTile icon={Alarm} />}
      onPress={() => navigation.navigate("RollCall", { rollCallId: id })}
    >
      <WrapRow>
        {!endedAt && <Badge tone="warning" label={t("rollCall.active.title")} />}
        <Badge {...describeOutcome(rollCall)} />
      </WrapRow>
    </RowCard>
  );
}
