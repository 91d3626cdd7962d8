import { SAMPLE_JPEG } from "../../support/fixtures/images.js";

const READER_ROLES = ["admin", "vendor_admin", "employee"];
const OWNER_ROLES = ["vendor_admin", "employee"];

const foreignDocuments = {
  "company document": (_own, foreign) => ({ params: { id: foreign.insurance.id, pageNumber: 1 } }),
  "personal document": (_own, foreign) => ({ params: { id: foreign.photoId.id, pageNumber: 1 } }),
};

function buildUpload(own, fields) {
  return {
    file: SAMPLE_JPEG,
    body: { ownerType: "employee", ownerId: own.employee.id, type: "other", ...fields },
  };
}

export const cases = {
  "GET /documents": {
    roles: READER_ROLES,
    foreignRequests: {
      vendor: (_own, foreign) => ({ query: { vendorId: foreign.vendor.id } }),
      owner: (_own, foreign) => ({ query: { ownerId: foreign.employee.id } }),
    },
  },
  "POST /documents": {
    roles: OWNER_ROLES,
    foreignRequests: {
      vendor: (own, foreign) =>
        buildUpload(own, { ownerType: "vendor", ownerId: foreign.vendor.id }),
      employee: (own, foreign) => buildUpload(own, { ownerId: foreign.employee.id }),
      facility: (own, foreign) => buildUpload(own, { facilityIds: foreign.facility.id }),
      document: (own, foreign) => buildUpload(own, { id: foreign.photoId.id }),
    },
  },
  "GET /documents/{id}": { roles: READER_ROLES, foreignRequests: foreignDocuments },
  "GET /documents/{id}/file": { roles: READER_ROLES, foreignRequests: foreignDocuments },
  "GET /documents/{id}/pages/{pageNumber}": {
    roles: READER_ROLES,
    foreignRequests: foreignDocuments,
  },
  "POST /documents/{id}/share": {
    roles: OWNER_ROLES,
    foreignRequests: {
      document: (own, foreign) => ({
        params: foreign.photoId,
        body: { facilityId: own.facility.id },
      }),
      facility: (own, foreign) => ({
        params: own.photoId,
        body: { facilityId: foreign.facility.id },
      }),
    },
  },
  "GET /document-requirements": {
    roles: OWNER_ROLES,
    foreignRequests: {
      vendor: (_own, foreign) => ({ query: { ownerType: "vendor", ownerId: foreign.vendor.id } }),
      employee: (_own, foreign) => ({
        query: { ownerType: "employee", ownerId: foreign.employee.id },
      }),
    },
  },
};
