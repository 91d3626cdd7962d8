import type { Icon } from "iconsax-react-nativejs";
import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import LocationTick from "iconsax-react-nativejs/dist/esm/LocationTick";
import MessageText from "iconsax-react-nativejs/dist/esm/MessageText";
import ShieldCross from "iconsax-react-nativejs/dist/esm/ShieldCross";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import Timer from "iconsax-react-nativejs/dist/esm/Timer";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Columns";
import { IconTile } from "../../components/IconTile";
import { FailureList } from "../../components/readiness/FailureList";
import { useStackNavigation } from "../../hooks/useStackNavigation";
import type { Tone } from "../../theme/palettes";
import { describeDenyReason } from "../../utils/describeDenyReason";
import { STATUS_ICON_SIZE, StatusLayout } from "./StatusLayout";
import { VisitFacts } from "./VisitFacts";

const OUTCOMES = {
  alarm: { icon: Danger, tone: "danger" },
  denied: { icon: ShieldCross, tone: "danger" },
  timeout: { icon: Timer, tone: "warning" },
  cancelled: { icon: CloseCircle, tone: "accent" },
  checked_out: { icon: TickCircle, tone: "success" },
  auto_checked_out: { icon: LocationTick, tone: "success" },
} satisfies Record<string, { icon: Icon; tone: Tone }>;

interface OutcomeViewProps {
  visit: Visit;
  outcome: keyof typeof OUTCOMES;
  banner: ReactNode;
}

/** A visit that is not open: refused, cancelled or over. */
export function OutcomeView({ visit, outcome, banner }: OutcomeViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <StatusLayout
      banner={banner}
      illustration={<IconTile {...OUTCOMES[outcome]} size={STATUS_ICON_SIZE} />}
      title={t(`checkIn.outcomes.${outcome}.title`)}
      message={t(`checkIn.outcomes.${outcome}.message`)}
      footer={
        <Columns>
          {!visit.checkOutAt && (
            <Button
              label={t("checkIn.scanAgain")}
              variant="surface"
              onPress={() => navigation.replace("Scanner")}
            />
          )}
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        </Columns>
      }
    >
      {outcome === "denied" && (
        <Banner
          tone="danger"
          icon={MessageText}
          title={describeDenyReason(visit)}
          message={t("checkIn.denyReason")}
        />
      )}
      {visit.failures.length > 0 && <FailureList subject={visit} />}
      <VisitFacts visit={visit} />
    </StatusLayout>
  );
}
