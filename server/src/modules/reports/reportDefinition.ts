import type { QueryExecutor } from "../../db/client.js";
import {
  REPORT_COLUMN_KEYS,
  type ReportFilters,
  type SavedReportRow,
} from "../../db/schema/reports.js";
import { InvalidFieldError, NotFoundError } from "../../errors.js";
import type { AdminActor } from "../auth/actor.js";
import { selectLinkedVendorIds } from "../facilities/queries.js";
import { assertLocationsVisible } from "../locations/assertLocationsVisible.js";
import { countDays, type DateRange } from "./periods.js";
import type { NewReport } from "./schemas.js";

const MAX_DAY_COUNT = 366;

/** What a saved and an unsaved report have in common. */
export type ReportDefinition = Pick<
  SavedReportRow,
  "name" | "period" | "fromDate" | "toDate" | "filters" | "columns"
>;

/** Applies the defaults, validates the dates and drops the inputs that `period` does not use. */
export function buildDefinition(input: NewReport): ReportDefinition {
  const { name, period, columns = [...REPORT_COLUMN_KEYS] } = input;
  const { vendorIds = [], locationIds = [], outcomes = [] } = input.filters ?? {};
  const dates = period === "custom" ? parseCustomRange(input) : { fromDate: null, toDate: null };

  return {
    name,
    period,
    ...dates,
    filters: { vendorIds, locationIds, outcomes: period === "realtime" ? [] : outcomes },
    columns,
  };
}

export async function assertFiltersVisible(
  executor: QueryExecutor,
  actor: AdminActor,
  { vendorIds, locationIds }: ReportFilters,
): Promise<void> {
  await assertLocationsVisible(executor, actor, locationIds);
  if (vendorIds.length === 0) return;

  const linkedVendorIds = await selectLinkedVendorIds(executor, actor.facilityId);
  const unknownId = vendorIds.find((vendorId) => !linkedVendorIds.includes(vendorId));
  if (unknownId) throw new NotFoundError("Vendor", unknownId);
}

function parseCustomRange({ fromDate, toDate }: NewReport): DateRange {
  if (!fromDate) throw new InvalidFieldError("fromDate", "is required for period custom");
  if (!toDate) throw new InvalidFieldError("toDate", "is required for period custom");
  if (toDate < fromDate) throw new InvalidFieldError("toDate", "must not be earlier than fromDate");

  const dayCount = countDays({ fromDate, toDate });
  if (dayCount > MAX_DAY_COUNT) {
    throw new InvalidFieldError(
      "toDate",
      `must end a range of at most ${MAX_DAY_COUNT} days, received ${dayCount}`,
    );
  }
  return { fromDate, toDate };
}
