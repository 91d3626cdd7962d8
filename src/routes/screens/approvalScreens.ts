import { DocumentReviewScreen } from "../../pages/review/DocumentReviewScreen";
import { EmployeeReviewScreen } from "../../pages/review/EmployeeReviewScreen";
import { ExpiringDocumentsScreen } from "../../pages/review/ExpiringDocumentsScreen";
import { ReviewQueueScreen } from "../../pages/review/ReviewQueueScreen";
import type { ReviewParams } from "../../pages/review/useReviewNavigation";
import { VendorDetailScreen } from "../../pages/vendors/VendorDetailScreen";
import { VendorEmployeesScreen } from "../../pages/vendors/VendorEmployeesScreen";
import { VendorsScreen } from "../../pages/vendors/VendorsScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type ApprovalParamList = {
  Vendors: undefined;
  VendorDetail: { vendorId: string };
  VendorEmployees: { vendorId: string };
  ReviewQueue: undefined;
  ExpiringDocuments: undefined;
  DocumentReview: { documentId: string } & ReviewParams;
  EmployeeReview: { employeeId: string } & ReviewParams;
};

export const approvalScreens: ScreenDefinitions<ApprovalParamList> = {
  Vendors: { component: VendorsScreen, roles: ["admin"], tabBar: "always" },
  VendorDetail: { component: VendorDetailScreen, roles: ["admin"], tabBar: "always" },
  VendorEmployees: { component: VendorEmployeesScreen, roles: ["admin"], tabBar: "always" },
  ReviewQueue: { component: ReviewQueueScreen, roles: ["admin"], tabBar: "always" },
  ExpiringDocuments: { component: ExpiringDocumentsScreen, roles: ["admin"], tabBar: "always" },
  DocumentReview: { component: DocumentReviewScreen, roles: ["admin"], tabBar: "wideOnly" },
  EmployeeReview: { component: EmployeeReviewScreen, roles: ["admin"], tabBar: "wideOnly" },
};
