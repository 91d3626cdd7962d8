import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown, FadeOutLeft } from "react-native-reanimated";
import type { Visit } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { RollCallBanner } from "../../../components/rollCall/RollCallBanner";
import { EmptyState } from "../../../components/states/EmptyState";
import { QueryContent } from "../../../components/states/QueryContent";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { spacing } from "../../../theme/tokens";
import type { DeskQueue } from "../useDeskQueue";
import { AlarmCard } from "./AlarmCard";
import { RequestCard } from "./RequestCard";
import { VisitActions } from "./VisitActions";
import { VisitPane } from "./VisitPane";

const ENTERING_ANIMATION = FadeInDown.duration(260);
const EXITING_ANIMATION = FadeOutLeft.duration(180);

export function CurrentVisit({ queue }: { queue: DeskQueue }): ReactElement {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const { list, currentVisit, isCardChanging, removeVisit } = queue;
  const fillStyle = isWideLayout && styles.fill;

  function renderCard(visit: Visit): ReactElement {
    const actions = (
      <VisitActions
        visit={visit}
        isGrantDisabled={isCardChanging}
        onDecided={() => removeVisit(visit.id)}
      />
    );
    if (isWideLayout) return <VisitPane visit={visit} actions={actions} />;
    if (visit.state === "alarm") return <AlarmCard visit={visit} actions={actions} />;
    return <RequestCard visit={visit} actions={actions} />;
  }

  return (
    <View style={[styles.container, fillStyle]}>
      <RollCallBanner />
      <QueryContent query={list} skeleton={{ cardHeights: [500] }}>
        {() =>
          currentVisit ? (
            <Animated.View
              key={currentVisit.id + currentVisit.state}
              entering={ENTERING_ANIMATION}
              exiting={EXITING_ANIMATION}
              style={fillStyle}
            >
              {renderCard(currentVisit)}
            </Animated.View>
          ) : (
            <Card style={[styles.emptyCard, fillStyle]}>
              <EmptyState
                icon={ScanBarcode}
                title={t("desk.empty.title")}
                message={t("desk.empty.message")}
              />
            </Card>
          )
        }
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
  fill: { flex: 1 },
  emptyCard: { minHeight: 280, justifyContent: "center" },
});
