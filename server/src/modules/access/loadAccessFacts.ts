import { and, eq, inArray, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery, type PreparableQuery } from "../../db/definePreparedQuery.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { accessOverrides } from "../../db/schema/accessOverrides.js";
import { documentReviews, facilityEmployees, facilityVendors } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { employees, groups } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations } from "../../db/schema/locations.js";
import { accessWindows } from "../../db/schema/schedule.js";
import { vendors } from "../../db/schema/vendors.js";
import type { AccessFacts, DocumentFact, OverrideFact, WindowFact } from "./AccessFacts.js";

interface AccessFactsFilter {
  employeeIds: (string | Placeholder)[];
  facilityIds: (string | Placeholder)[];
  /** The earliest instant that will be evaluated. Overrides that ended by then are left out. */
  currentTime: Date | Placeholder;
}

const DOCUMENT_FACTS = sql<DocumentFact[]>`(
  select coalesce(json_agg(json_build_object(
    'ownerType', ${documents.ownerType},
    'type', ${documents.type},
    'status', ${documentReviews.status},
    'issuedOn', ${documents.issuedOn},
    'expiresOn', ${documents.expiresOn}
  )), '[]')
  from ${documents}
  join ${documentReviews} on ${documentReviews.documentId} = ${documents.id}
  where ${documentReviews.facilityId} = ${facilities.id}
    and ${documents.ownerId} = any(array[${vendors.id}, ${facilityEmployees.employeeId}])
)`;

const WINDOW_FACTS = sql<WindowFact[]>`(
  select coalesce(json_agg(json_build_object(
    'locationId', ${accessWindows.locationId},
    'days', ${accessWindows.days},
    'startTime', to_char(${accessWindows.startTime}, 'HH24:MI'),
    'endTime', to_char(${accessWindows.endTime}, 'HH24:MI'),
    'fromDate', ${accessWindows.fromDate},
    'toDate', ${accessWindows.toDate}
  ) order by ${accessWindows.startTime}), '[]')
  from ${accessWindows}
  join ${locations} on ${locations.id} = ${accessWindows.locationId} and ${locations.active}
  where ${accessWindows.facilityId} = ${facilities.id}
    and ${accessWindows.vendorId} = ${vendors.id}
    and (${accessWindows.groupId} is null or ${accessWindows.groupId} = ${employees.groupId})
)`;

/** Returns the facts of every pair of `employeeIds` and `facilityIds`, from one query. */
export function loadAccessFacts(
  executor: QueryExecutor,
  { employeeIds, facilityIds, currentTime }: AccessFactsFilter,
): PreparableQuery<AccessFacts[]> {
  return executor
    .select({
      facilityId: facilities.id,
      facilityName: facilities.name,
      timezone: facilities.timezone,
      lockoutOnExpiry: facilities.lockoutOnExpiry,
      requiredVendorDocumentTypes: facilities.requiredVendorDocumentTypes,
      requiredEmployeeDocumentTypes: facilities.requiredEmployeeDocumentTypes,
      vendorId: vendors.id,
      vendorName: vendors.name,
      vendorStatus: facilityVendors.status,
      employeeId: employees.id,
      employeeName: employees.fullName,
      employeeStatus: facilityEmployees.status,
      isEmployeeDisabled: sql<boolean>`${employees.disabledAt} is not null`,
      portraitId: employees.portraitId,
      groupId: employees.groupId,
      groupName: groups.name,
      documents: DOCUMENT_FACTS,
      windows: WINDOW_FACTS,
      overrides: buildOverrideFacts(currentTime),
    })
    .from(employees)
    .innerJoin(vendors, eq(vendors.id, employees.vendorId))
    .innerJoin(facilities, inArray(facilities.id, facilityIds))
    .leftJoin(groups, eq(groups.id, employees.groupId))
    .leftJoin(
      facilityVendors,
      and(eq(facilityVendors.facilityId, facilities.id), eq(facilityVendors.vendorId, vendors.id)),
    )
    .leftJoin(
      facilityEmployees,
      and(
        eq(facilityEmployees.facilityId, facilities.id),
        eq(facilityEmployees.employeeId, employees.id),
      ),
    )
    .where(inArray(employees.id, employeeIds));
}

const selectAccessFacts = definePreparedQuery("select_access_facts", (executor) =>
  loadAccessFacts(executor, {
    employeeIds: [sql.placeholder("employeeId")],
    facilityIds: [sql.placeholder("facilityId")],
    currentTime: sql.placeholder("currentTime"),
  }),
);

export async function getAccessFacts(
  executor: QueryExecutor,
  filter: { employeeId: string; facilityId: string; currentTime: Date },
): Promise<AccessFacts> {
  return getSingleRow(await selectAccessFacts(executor, filter));
}

function buildOverrideFacts(currentTime: Date | Placeholder): SQL<OverrideFact[]> {
  return sql`(
    select coalesce(json_agg(json_build_object(
      'locationId', ${accessOverrides.locationId},
      'start', ${accessOverrides.start},
      'end', ${accessOverrides.end}
    ) order by ${accessOverrides.start}), '[]')
    from ${accessOverrides}
    where ${accessOverrides.employeeId} = ${employees.id}
      and ${accessOverrides.facilityId} = ${facilities.id}
      and ${accessOverrides.end} > ${currentTime}
      and ${accessOverrides.revokedAt} is null
  )`.mapWith(parseOverrides);
}

function parseOverrides(overrides: Record<keyof OverrideFact, string>[]): OverrideFact[] {
  return overrides.map(({ locationId, start, end }) => ({
    locationId,
    start: new Date(start),
    end: new Date(end),
  }));
}
