import type { DocumentType, OwnerType } from "../../api/generated";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type DocumentParamList = {
  Documents: undefined;
  DocumentDetail: { documentId: string };
  DocumentUpload: {
    ownerType: OwnerType;
    ownerId: string;
    type?: DocumentType;
    facilityId?: string;
    refusedUploadId?: string;
  };
  PortraitCapture: { employeeId: string };
};

export const documentScreens: Partial<ScreenDefinitions<DocumentParamList>> = {};
