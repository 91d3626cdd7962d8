import type { ReactElement } from "react";
import type { Overview } from "../../../api/generated";
import { DeskRow } from "./DeskRow";
import { FacilitySetup } from "./FacilitySetup";
import { LiveCountCard } from "./LiveCountCard";
import { StatTiles } from "./StatTiles";

/** The cards above the board. During first-run setup, a card appears once it has something to show. */
export function OverviewSection({ overview }: { overview: Overview }): ReactElement {
  const { admin, alarmCount, waitingCount } = overview;
  if (!admin) return <LiveCountCard overview={overview} />;

  const { setup, pendingCount, expiringCount } = admin;
  const hasStats = pendingCount + expiringCount + alarmCount > 0;
  return (
    <>
      {setup ? <FacilitySetup progress={setup} /> : <LiveCountCard overview={overview} />}
      {(!setup || hasStats) && (
        <StatTiles
          pendingCount={pendingCount}
          expiringCount={expiringCount}
          alarmCount={alarmCount}
        />
      )}
      {(!setup || waitingCount > 0) && <DeskRow waitingCount={waitingCount} />}
    </>
  );
}
