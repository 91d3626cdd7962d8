import type { ComponentType } from "react";
import { type Role, useGetFacilityQuery, useGetOverviewQuery } from "../api/generated";
import { useAccessWindowList } from "../api/lists/accessWindows";
import { useDocumentList } from "../api/lists/documents";
import { useEmployeeList } from "../api/lists/employees";
import { useLocationList } from "../api/lists/locations";
import { useNotificationList } from "../api/lists/notifications";
import { useReportList } from "../api/lists/reports";
import { useVendorList } from "../api/lists/vendors";
import { useOnSiteVisitList } from "../api/lists/visits";
import { useMembership } from "../hooks/useMembership";

/**
 * Each component subscribes to the lists of a role's tabs, so that a tab that was never opened has
 * cached data offline. The arguments are the cache key: they must equal the screen's initial ones.
 */
export const OFFLINE_QUERIES: Record<Role, ComponentType> = {
  admin: AdminQueries,
  security: SecurityQueries,
  vendor_admin: VendorAdminQueries,
  employee: EmployeeQueries,
};

function AdminQueries(): null {
  useVendorList();
  useAccessWindowList({});
  useReportList();
  useGetFacilityQuery({ id: useMembership().organizationId });
  useLocationList();
  useNotificationList();
  return null;
}

function SecurityQueries(): null {
  useGetOverviewQuery({});
  useOnSiteVisitList({});
  useNotificationList();
  return null;
}

function VendorAdminQueries(): null {
  useEmployeeList();
  useDocumentList({ ownerType: "vendor" });
  useNotificationList();
  return null;
}

function EmployeeQueries(): null {
  useDocumentList({ ownerType: "employee" });
  useNotificationList();
  return null;
}
