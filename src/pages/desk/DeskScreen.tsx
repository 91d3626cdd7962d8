import { type StaticScreenProps, useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenFrame } from "../../components/screen/ScreenFrame";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { spacing } from "../../theme/tokens";
import { CurrentVisit } from "./currentVisit/CurrentVisit";
import { DeskHeader } from "./DeskHeader";
import { QueueList } from "./QueueList";
import { useArrivalAlerts } from "./useArrivalAlerts";
import { useDeskQueue } from "./useDeskQueue";

type DeskScreenProps = StaticScreenProps<{ visitId?: string } | undefined>;

export function DeskScreen({ route }: DeskScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.card;
  const queue = useDeskQueue(route.params?.visitId);
  useArrivalAlerts(queue.list.currentData);

  return (
    <ScreenFrame isFullWidth={isWideLayout}>
      {isFocused && <KeepAwake />}
      {isWideLayout ? (
        <View style={styles.panes}>
          <View style={styles.queuePane}>
            <DeskHeader queue={queue} />
            <QueueList queue={queue} />
          </View>
          <View style={[styles.visitPane, { paddingBottom }]}>
            <CurrentVisit queue={queue} />
          </View>
        </View>
      ) : (
        <>
          <DeskHeader queue={queue} />
          <QueueList queue={queue} header={<CurrentVisit queue={queue} />} />
        </>
      )}
    </ScreenFrame>
  );
}

function KeepAwake(): null {
  // A browser may refuse the wake lock, and releasing a refused lock rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  queuePane: { width: "36%", minWidth: 320, maxWidth: 420, paddingTop: spacing.small },
  visitPane: { flex: 1, paddingTop: spacing.card, paddingRight: spacing.card },
});
