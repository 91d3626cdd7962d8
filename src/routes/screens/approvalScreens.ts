import type { ScreenDefinitions } from "../ScreenDefinition";

export type ApprovalParamList = {
  Vendors: undefined;
  VendorDetail: { vendorId: string };
  ReviewQueue: undefined;
  ExpiringDocuments: undefined;
  DocumentReview: { documentId: string };
  EmployeeReview: { employeeId: string };
};

export const approvalScreens: Partial<ScreenDefinitions<ApprovalParamList>> = {};
