import type { Router } from "express";
import { accessOverrideRouter } from "../modules/accessOverrides/routes.js";
import { accessWindowRouter } from "../modules/accessWindows/routes.js";
import { accountRouter } from "../modules/account/routes.js";
import { approvalRouter } from "../modules/approvals/routes.js";
import { auditRouter } from "../modules/audit/routes.js";
import { authRouter } from "../modules/auth/routes.js";
import { autoCheckOutRouter } from "../modules/autoCheckOut/routes.js";
import { bookingRouter } from "../modules/bookings/routes.js";
import { documentRouter } from "../modules/documents/routes.js";
import { employeeRouter } from "../modules/employees/routes.js";
import { expiryRouter } from "../modules/expiry/routes.js";
import { facilityRouter } from "../modules/facilities/routes.js";
import { groupRouter } from "../modules/groups/routes.js";
import { healthRouter } from "../modules/health/routes.js";
import { invitationRouter } from "../modules/invitations/routes.js";
import { liveBoardRouter } from "../modules/liveBoard/routes.js";
import { locationRouter } from "../modules/locations/routes.js";
import { notificationRouter } from "../modules/notifications/routes.js";
import { overviewRouter } from "../modules/overview/routes.js";
import { portraitRouter } from "../modules/portraits/routes.js";
import { pushRouter } from "../modules/push/routes.js";
import { readinessRouter } from "../modules/readiness/routes.js";
import { reportRouter } from "../modules/reports/routes.js";
import { rollCallRouter } from "../modules/rollCalls/routes.js";
import { staffRouter } from "../modules/staff/routes.js";
import { vendorRouter } from "../modules/vendors/routes.js";
import { visitRouter } from "../modules/visits/routes.js";

export const routers: Router[] = [
  // Express tries routers in order, and the first two get the most requests.
  visitRouter,
  liveBoardRouter,
  accessOverrideRouter,
  accessWindowRouter,
  accountRouter,
  approvalRouter,
  auditRouter,
  authRouter,
  autoCheckOutRouter,
  bookingRouter,
  documentRouter,
  employeeRouter,
  expiryRouter,
  facilityRouter,
  groupRouter,
  healthRouter,
  invitationRouter,
  locationRouter,
  notificationRouter,
  overviewRouter,
  portraitRouter,
  pushRouter,
  readinessRouter,
  reportRouter,
  rollCallRouter,
  staffRouter,
  vendorRouter,
];
