import type { Locale } from "../../../db/schema/users.js";
import type { RequestContext } from "../../../dependencies.js";
import type { ResolvedReport } from "../resolveReport.js";

/** Everything that determines a report's content. */
export interface ReportRun extends ResolvedReport {
  locale: Locale;
  /** The hours of a visit that is still on site count up to this instant. */
  currentTime: Date;
}

export function createRun({ actor, clock }: RequestContext, report: ResolvedReport): ReportRun {
  return { ...report, locale: actor.locale, currentTime: clock.getCurrentTime() };
}
