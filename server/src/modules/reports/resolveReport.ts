import type { ReportColumnKey, ReportFilters, ReportPeriod } from "../../db/schema/reports.js";
import type { RequestContext } from "../../dependencies.js";
import { getCatalog } from "../../i18n/getCatalog.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { getFacilityRow } from "../facilities/queries.js";
import { type DateRange, getPeriodDates, type PeriodSelector } from "./periods.js";
import { getReportRow, type ReportScope } from "./queries.js";
import {
  assertFiltersVisible,
  buildDefinition,
  type ReportDefinition,
} from "./reportDefinition.js";
import type { PeriodQuery, PreviewQuery } from "./schemas.js";

export interface LimitedFilters extends Omit<ReportFilters, "locationIds"> {
  /** Null matches every location, and an empty array none. */
  locationIds: string[] | null;
}

/** A report with its period and location limit applied. It is JSON, so a job can carry it. */
export interface ResolvedReport {
  /** Undefined for an unsaved report. */
  id?: string;
  name: string;
  facilityId: string;
  facilityName: string;
  timezone: string;
  period: ReportPeriod;
  /** Null for period `realtime`. */
  dates: DateRange | null;
  filters: LimitedFilters;
  columns: ReportColumnKey[];
}

type ScopedDefinition = ReportDefinition & ReportScope & { id?: string };

export async function resolveSavedReport(
  { actor, clock, database }: RequestContext<AdminActor>,
  reportId: string,
  { periodOffset }: PeriodQuery,
): Promise<ResolvedReport> {
  const report = await getReportRow(database, actor, reportId);
  const referenceDate = getLocalDate(clock.getCurrentTime(), report.timezone);
  return resolveReport(report, { referenceDate, periodOffset });
}

export async function resolveUnsavedReport(
  { actor, clock, database }: RequestContext<AdminActor>,
  query: PreviewQuery,
): Promise<ResolvedReport> {
  const { name = getCatalog(actor.locale).reports.defaultName, periodOffset } = query;
  const definition = buildDefinition({ ...query, name, filters: query });
  await assertFiltersVisible(database, actor, definition.filters);

  const facility = await getFacilityRow(database, actor.facilityId);
  const scope: ReportScope = {
    facilityId: facility.id,
    facilityName: facility.name,
    timezone: facility.timezone,
    locationLimit: actor.locationIds,
  };
  const referenceDate = getLocalDate(clock.getCurrentTime(), facility.timezone);
  return resolveReport({ ...definition, ...scope }, { referenceDate, periodOffset });
}

export function resolveReport(report: ScopedDefinition, selector: PeriodSelector): ResolvedReport {
  const { id, name, facilityId, facilityName, timezone, period, columns } = report;
  const dates = getPeriodDates(report, selector);
  const filters = applyLocationLimit(report);
  return { id, name, facilityId, facilityName, timezone, period, dates, filters, columns };
}

export function applyLocationLimit({ filters, locationLimit }: ScopedDefinition): LimitedFilters {
  const locationIds = filters.locationIds.length > 0 ? filters.locationIds : null;
  return narrowFilters({ ...filters, locationIds }, locationLimit);
}

/** An empty `locationLimit` means every location. */
export function narrowFilters(filters: LimitedFilters, locationLimit: string[]): LimitedFilters {
  if (locationLimit.length === 0) return filters;

  const locationIds = filters.locationIds?.filter((id) => locationLimit.includes(id));
  return { ...filters, locationIds: locationIds ?? locationLimit };
}
