import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnRollCallEntry } from "../../api/generated";
import { useOwnRollCallEntryList } from "../../api/lists/rollCalls";
import { Banner } from "../Banner";
import { EvacuationCard } from "./EvacuationCard";
import { type MarkedEntry, useMarkedEntries } from "./useMarkedEntries";

/** For an employee: one notice for each running roll call that lists them. */
export function EvacuationNotices(): ReactElement[] {
  const entries = useMarkedEntries(useOwnRollCallEntryList().currentData ?? []);
  return entries.map((entry) => <EvacuationNotice key={entry.id} entry={entry} />);
}

function EvacuationNotice({ entry }: { entry: OwnRollCallEntry & MarkedEntry }): ReactElement {
  const { t } = useTranslation();
  if (!entry.isSafe) return <EvacuationCard entry={entry} onConfirm={() => entry.setSafe(true)} />;

  return entry.isQueued ? (
    <Banner
      tone="warning"
      title={t("rollCall.employee.unsentTitle")}
      message={t("rollCall.employee.unsentMessage")}
    />
  ) : (
    <Banner
      tone="success"
      title={t("rollCall.employee.safeTitle")}
      message={t("rollCall.employee.safeMessage", { facilityName: entry.facilityName })}
    />
  );
}
