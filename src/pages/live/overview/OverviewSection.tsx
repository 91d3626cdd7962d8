import type { ReactElement } from "react";
import { FacilitySetup } from "./FacilitySetup";
import { LiveCountCard, type OverviewProps } from "./LiveCountCard";
import { StatTiles } from "./StatTiles";

/** The cards above the board. During first-run setup, a card appears once it has something to show. */
export function OverviewSection(props: OverviewProps): ReactElement {
  const { admin, alarmCount } = props.overview;
  if (!admin) return <LiveCountCard {...props} />;

  const { setup, pendingCount, expiringCount } = admin;
  const hasStats = pendingCount + expiringCount + alarmCount > 0;
  return (
    <>
      {setup ? <FacilitySetup progress={setup} /> : <LiveCountCard {...props} />}
      {(!setup || hasStats) && (
        <StatTiles
          pendingCount={pendingCount}
          expiringCount={expiringCount}
          alarmCount={alarmCount}
        />
      )}
    </>
  );
}
