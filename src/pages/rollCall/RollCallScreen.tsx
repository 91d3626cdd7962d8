import { type StaticScreenProps, useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { api, useGetRollCallQuery } from "../../api/generated";
import { getVisibleData } from "../../api/QueryResult";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { ActiveView } from "./ActiveView";
import { RecordView } from "./RecordView";

/** Realtime events can be lost, so a running roll call is also polled. */
const POLLING_INTERVAL_MS = 4000;

export function RollCallScreen({ route }: StaticScreenProps<{ rollCallId: string }>): ReactElement {
  const { t } = useTranslation();
  const id = route.params.rollCallId;
  const endedAt = api.endpoints.getRollCall.useQueryState({ id }).currentData?.endedAt;
  const pollingInterval = useIsFocused() && !endedAt ? POLLING_INTERVAL_MS : 0;
  const query = useGetRollCallQuery({ id }, { pollingInterval });
  const rollCall = getVisibleData(query);

  if (!rollCall) {
    return (
      <ScrollScreen title={t("rollCall.title")}>
        <QueryContent query={query} skeleton={{ cardHeights: [108], rowCount: 6 }}>
          {() => null}
        </QueryContent>
      </ScrollScreen>
    );
  }
  if (rollCall.endedAt) return <RecordView rollCall={rollCall} query={query} />;
  return <ActiveView rollCall={rollCall} query={query} />;
}
