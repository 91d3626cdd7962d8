import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { getVisibleData } from "../../api/QueryResult";
import { AutoCheckOutOffer } from "../../components/autoCheckOut/AutoCheckOutOffer";
import { EvacuationNotices } from "../../components/rollCall/EvacuationNotices";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { OfflineBanner } from "../../components/states/OfflineBanner";
import { QueryContent } from "../../components/states/QueryContent";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import { OpenVisitView } from "./OpenVisitView";
import { OutcomeView } from "./OutcomeView";
import { PassView } from "./PassView";
import { useFollowedVisit } from "./useFollowedVisit";
import { WaitingView } from "./WaitingView";

export function CheckInScreen({ route }: StaticScreenProps<{ visitId: string }>): ReactElement {
  const { t } = useTranslation();
  const visitQuery = useFollowedVisit(route.params.visitId);
  const visit = getVisibleData(visitQuery);

  if (!visit) {
    return (
      <ScrollScreen title={t("checkIn.title")}>
        <QueryContent query={visitQuery} skeleton={{ cardHeights: [280], rowCount: 3 }}>
          {() => null}
        </QueryContent>
      </ScrollScreen>
    );
  }

  const isOpen = visit.state === "requested" || visit.state === "granted";
  const banner = (
    <>
      <EvacuationNotices />
      <OfflineBanner query={visitQuery} />
    </>
  );
  return (
    <>
      <VisitStateView visit={visit} banner={banner} />
      {isOpen && <AutoCheckOutOffer />}
    </>
  );
}

function VisitStateView(props: { visit: Visit; banner: ReactNode }): ReactElement {
  const navigation = useStackNavigation();
  const { state, noPassReason, cancelReason } = props.visit;

  if (state === "requested") return <WaitingView {...props} />;
  if (state === "granted" && noPassReason) {
    return <OpenVisitView {...props} onClosed={() => navigation.replace("Scanner")} />;
  }
  if (state === "granted") return <PassView {...props} />;
  return <OutcomeView {...props} outcome={cancelReason === "timeout" ? "timeout" : state} />;
}
