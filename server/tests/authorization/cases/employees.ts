import { ROLES } from "../../../src/db/schema/memberships.js";
import { SAMPLE_JPEG } from "../../support/fixtures/images.js";
import { createGroup } from "../../support/fixtures/vendors.js";

const VENDOR_ROLES = ["vendor_admin", "employee"];

const foreignEmployee = { employee: (_own, foreign) => ({ params: foreign.employee }) };
const foreignVendorFilter = {
  vendor: (_own, foreign) => ({ query: { vendorId: foreign.vendor.id } }),
};
const foreignSubmission = {
  employee: (own, foreign) => ({ params: foreign.employee, body: { facilityId: own.facility.id } }),
  facility: (own, foreign) => ({ params: own.employee, body: { facilityId: foreign.facility.id } }),
};

async function createGroupId({ vendor }) {
  return (await createGroup(vendor)).id;
}

export const cases = {
  "GET /employees": {
    roles: ["admin", "security", "vendor_admin"],
    foreignRequests: {
      ...foreignVendorFilter,
      group: async (_own, foreign) => ({ query: { groupId: await createGroupId(foreign) } }),
    },
  },
  "GET /employees/unsubmitted": {
    roles: ["vendor_admin"],
    foreignRequests: {
      facility: (_own, foreign) => ({ query: { facilityId: foreign.facility.id } }),
      group: async (own, foreign) => ({
        query: { facilityId: own.facility.id, groupId: await createGroupId(foreign) },
      }),
    },
  },
  "POST /employees": {
    roles: ["vendor_admin"],
    foreignRequests: {
      group: async (_own, foreign) => ({
        body: { fullName: "Noah Kim", groupId: await createGroupId(foreign) },
      }),
    },
  },
  "GET /employees/{id}": { roles: ROLES, foreignRequests: foreignEmployee },
  "PATCH /employees/{id}": { roles: VENDOR_ROLES, foreignRequests: foreignEmployee },
  "POST /employees/{id}/disable": { roles: ["vendor_admin"], foreignRequests: foreignEmployee },
  "POST /employees/{id}/enable": { roles: ["vendor_admin"], foreignRequests: foreignEmployee },
  "POST /employees/{id}/submit": { roles: ["vendor_admin"], foreignRequests: foreignSubmission },
  "POST /employees/{id}/withdraw": { roles: ["vendor_admin"], foreignRequests: foreignSubmission },
  "POST /employees/submit": {
    roles: ["vendor_admin"],
    foreignRequests: {
      employee: (own, foreign) => ({
        body: { facilityId: own.facility.id, employeeIds: [own.employee.id, foreign.employee.id] },
      }),
      facility: (own, foreign) => ({
        body: { facilityId: foreign.facility.id, employeeIds: [own.employee.id] },
      }),
    },
  },
  "POST /employees/import": { roles: ["vendor_admin"] },
  "GET /employees/import/template": { roles: ["vendor_admin"] },
  "PUT /employees/{id}/portrait": {
    roles: VENDOR_ROLES,
    foreignRequests: {
      employee: (_own, foreign) => ({ params: foreign.employee, file: SAMPLE_JPEG }),
      portrait: (own, foreign) => ({
        params: own.employee,
        body: { id: foreign.employee.portraitId },
        file: SAMPLE_JPEG,
      }),
    },
  },
  "DELETE /employees/{id}/portrait": { roles: VENDOR_ROLES, foreignRequests: foreignEmployee },
  "GET /portraits/{id}": {
    roles: ROLES,
    foreignRequests: {
      portrait: (_own, foreign) => ({ params: { id: foreign.employee.portraitId } }),
    },
  },
  "GET /groups": { roles: ["admin", "vendor_admin"], foreignRequests: foreignVendorFilter },
  "POST /groups": { roles: ["vendor_admin"] },
  "PATCH /groups/{id}": {
    roles: ["vendor_admin"],
    foreignRequests: {
      group: async (_own, foreign) => ({ params: await createGroup(foreign.vendor) }),
    },
  },
};
