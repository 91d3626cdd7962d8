import type { Role } from "../../api/generated";
import { DocumentDetailScreen } from "../../pages/documents/DocumentDetailScreen";
import type { DocumentUploadParams } from "../../pages/documents/documentForm";
import { DocumentsScreen } from "../../pages/documents/DocumentsScreen";
import { DocumentUploadScreen } from "../../pages/documents/DocumentUploadScreen";
import { PortraitCaptureScreen } from "../../pages/documents/PortraitCaptureScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type DocumentParamList = {
  Documents: undefined;
  DocumentDetail: { documentId: string };
  DocumentUpload: DocumentUploadParams;
  PortraitCapture: { employeeId: string };
};

const roles: Role[] = ["vendor_admin", "employee"];

export const documentScreens: ScreenDefinitions<DocumentParamList> = {
  Documents: { component: DocumentsScreen, roles, tabBar: "always" },
  DocumentDetail: { component: DocumentDetailScreen, roles, tabBar: "wideOnly" },
  DocumentUpload: { component: DocumentUploadScreen, roles, tabBar: "wideOnly" },
  PortraitCapture: { component: PortraitCaptureScreen, roles, tabBar: "wideOnly" },
};
