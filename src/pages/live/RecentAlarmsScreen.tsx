import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { useVisitList } from "../../api/lists/visits";
import { Badge } from "../../components/Badge";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { VisitStateBadge } from "../../components/visits/VisitStateBadge";
import { describeFailure } from "../../utils/describeFailure";
import { VisitCard } from "./VisitCard";

export function RecentAlarmsScreen(): ReactElement {
  const { t } = useTranslation();
  const alarmList = useVisitList({ hasFailures: true });

  return (
    <ListScreen
      title={t("live.alarms.title")}
      subtitle={t("live.alarms.subtitle")}
      list={alarmList}
      renderItem={(visit) => (
        <VisitCard visit={visit} time={visit.requestedAt} badges={<AlarmBadges visit={visit} />} />
      )}
      emptyState={
        <EmptyState
          icon={ShieldTick}
          tone="success"
          title={t("live.alarms.emptyTitle")}
          message={t("live.alarms.emptyMessage")}
        />
      }
    />
  );
}

function AlarmBadges({ visit }: { visit: Visit }): ReactElement {
  return (
    <>
      <VisitStateBadge visit={visit} />
      {visit.failures.map((failure, index) => (
        <Badge key={index} icon={Danger} label={describeFailure(failure).title} />
      ))}
    </>
  );
}
