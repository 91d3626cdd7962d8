import { pressButtons } from "../support/buttons";
import { createPendingVendor, uploadCertificate } from "../support/certificates";
import { defineScenes } from "../support/defineScenes";
import { createNewAdmin } from "../support/newUsers";
import { buildPortraitForm, createTenant } from "../support/tenant";

function buildVendorPath(namePrefix, screenPath = "vendor-detail") {
  return async (admin) => {
    const { items } = await admin.api.get("/vendors");
    const { id } = items.find(({ name }) => name.startsWith(namePrefix));
    return `/vendors/${screenPath}?vendorId=${id}`;
  };
}

function buildDocumentPath(ownerName, validity) {
  return async (admin) => {
    const { items } = await admin.api.get("/documents?limit=100");
    const { id } = items.find(
      (item) => item.ownerName === ownerName && item.reviews[0].validity === validity,
    );
    return `/vendors/document-review?documentId=${id}`;
  };
}

function buildEmployeePath(fullName) {
  return async (admin) => {
    const { items } = await admin.api.get(`/employees?search=${fullName}`);
    return `/vendors/employee-review?employeeId=${items[0].id}`;
  };
}

async function createInsuredVendor(certificateOptions) {
  const tenant = await createPendingVendor();
  const { id } = await uploadCertificate(tenant, certificateOptions);
  await tenant.admin.api.patch(`/documents/${id}/review`, { status: "approved" });
  return tenant;
}

defineScenes("approvals", [
  { name: "vendors", user: "admin", path: "/vendors", hasQuery: true, isMain: true },
  { name: "vendors-empty", user: createNewAdmin, path: "/vendors" },
  {
    name: "vendors-no-results",
    user: "admin",
    path: "/vendors",
    prepare: (page) => page.getByLabel("Search vendors").fill("plumbing"),
  },
  {
    name: "vendor-locked",
    user: "admin",
    path: buildVendorPath("Apex"),
    hasQuery: true,
    isMain: true,
  },
  { name: "vendor-active", user: "admin", path: buildVendorPath("Brightline") },
  { name: "vendor-pending", user: "admin", path: buildVendorPath("Greater") },
  { name: "vendor-suspended", user: "admin", path: buildVendorPath("Evergreen") },
  {
    name: "vendor-new",
    user: async () => (await createPendingVendor()).admin,
    path: buildVendorPath("Brightline"),
  },
  {
    name: "vendor-ready",
    user: async () => (await createInsuredVendor()).admin,
    path: buildVendorPath("Brightline"),
  },
  {
    name: "vendor-without-hours",
    user: async () => {
      const { admin, vendor } = await createInsuredVendor();
      await admin.api.patch(`/vendors/${vendor.id}/access`, { status: "approved" });
      return admin;
    },
    path: buildVendorPath("Brightline"),
  },
  {
    name: "vendor-menu",
    user: "admin",
    path: buildVendorPath("Northwind"),
    prepare: pressButtons("More actions"),
  },
  {
    name: "vendor-suspend-sheet",
    user: "admin",
    path: buildVendorPath("Northwind"),
    prepare: pressButtons("More actions", "Suspend access"),
  },
  {
    name: "vendor-deny-sheet",
    user: "admin",
    path: buildVendorPath("Greater"),
    prepare: pressButtons("More actions", "Deny access"),
  },
  {
    name: "vendor-employees",
    user: "admin",
    path: buildVendorPath("Brightline", "vendor-employees"),
    hasQuery: true,
  },
  {
    name: "vendor-employees-empty",
    user: async () => (await createPendingVendor()).admin,
    path: buildVendorPath("Brightline", "vendor-employees"),
  },
  { name: "queue", user: "admin", path: "/vendors/review-queue", hasQuery: true },
  { name: "queue-empty", user: createNewAdmin, path: "/vendors/review-queue" },
  { name: "expiring", user: "admin", path: "/vendors/expiring-documents", hasQuery: true },
  { name: "expiring-empty", user: createNewAdmin, path: "/vendors/expiring-documents" },
  {
    name: "document-review",
    user: "admin",
    path: buildDocumentPath("Apex Elevator", "submitted"),
    hasQuery: true,
    isMain: true,
  },
  {
    name: "document-reject-sheet",
    user: "admin",
    path: buildDocumentPath("Apex Elevator", "submitted"),
    prepare: pressButtons("Reject"),
  },
  { name: "document-expired", user: "admin", path: buildDocumentPath("Apex Elevator", "expired") },
  { name: "document-approved", user: "admin", path: buildDocumentPath("Sam Ortiz", "valid") },
  {
    name: "document-below-minimum-sheet",
    user: async () => {
      const tenant = await createPendingVendor();
      await uploadCertificate(tenant, { eachOccurrenceAmount: 500_000 });
      return tenant.admin;
    },
    path: buildDocumentPath("Brightline Cleaning", "submitted"),
    prepare: pressButtons("Approve"),
  },
  {
    name: "employee-review",
    user: "admin",
    path: buildEmployeePath("Lena Park"),
    hasQuery: true,
    isMain: true,
  },
  {
    name: "employee-reject-sheet",
    user: "admin",
    path: buildEmployeePath("Lena Park"),
    prepare: pressButtons("Reject"),
  },
  { name: "employee-approved", user: "admin", path: buildEmployeePath("Sam Ortiz") },
  { name: "employee-rejected", user: "admin", path: buildEmployeePath("Elena Petrova") },
  {
    name: "employee-rejected-before",
    user: async () => {
      const { admin, employee } = await createTenant();
      await admin.api.patch(`/employees/${employee.id}/review`, {
        status: "rejected",
        reason: "Unclear portrait",
      });
      await employee.api.put(`/employees/${employee.id}/portrait`, await buildPortraitForm());
      return admin;
    },
    path: buildEmployeePath("Marisol Vega"),
  },
  {
    name: "home-warnings",
    user: async () => {
      const { admin, vendorAdmin, vendor } = await createInsuredVendor({ daysLeft: 7 });
      await admin.api.patch(`/vendors/${vendor.id}/access`, { status: "approved" });
      return vendorAdmin;
    },
  },
  {
    name: "home-locked",
    user: async () => {
      const { admin, vendorAdmin, vendor } = await createPendingVendor();
      await uploadCertificate({ vendorAdmin, vendor }, { daysLeft: -3 });
      await admin.api.patch(`/vendors/${vendor.id}/access`, { status: "approved" });
      return vendorAdmin;
    },
  },
]);
