import { useNavigation } from "@react-navigation/native";
import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { useCloseVisit } from "../../hooks/useCloseVisit";
import { useOpenVisitList } from "../../hooks/useOpenVisitList";
import { STATUS_ICON_SIZE, StatusLayout } from "./StatusLayout";
import { VisitFacts } from "./VisitFacts";

interface OpenVisitViewProps {
  visit: Visit;
  banner?: ReactNode;
  /** Checks in again, once `visit` is closed. */
  onClosed: () => unknown;
}

/** An open visit that gives no pass. */
export function OpenVisitView({ visit, banner, onClosed }: OpenVisitViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeVisit = useCloseVisit();
  // Security may grant the request while this is on screen, which changes how it is closed.
  const currentVisit = useOpenVisitList().currentData?.find(({ id }) => id === visit.id) ?? visit;

  async function checkInAgain(): Promise<void> {
    await closeVisit(currentVisit);
    await onClosed();
  }

  return (
    <StatusLayout
      banner={banner}
      illustration={<IconTile icon={Timer1} tone="warning" size={STATUS_ICON_SIZE} />}
      title={t("checkIn.openVisit.title")}
      message={t(`checkIn.openVisit.${visit.noPassReason ?? "check_failed"}`, {
        locationName: visit.locationName,
      })}
      footer={
        <>
          <Button label={t("checkIn.openVisit.checkInAgain")} onPress={checkInAgain} />
          <Button
            label={t("checkIn.openVisit.keepOpen")}
            variant="surface"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <VisitFacts visit={currentVisit} />
    </StatusLayout>
  );
}
