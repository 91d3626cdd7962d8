import { generateEmail, signInUser } from "./apiUsers";
import { buildPortraitForm, createTenant } from "./tenant";

/**
 * Returns the admin of a vendor that is active at Harbor Tower and denied at Eastgate Medical, with
 * one employee submitted to both and three submitted to neither, of whom Ben Carter has no portrait.
 */
export async function createVendorWithTwoFacilities() {
  const { vendorAdmin, vendor, employee } = await createTenant();
  const { api } = vendorAdmin;
  const admin = await signInUser(generateEmail("admin"), "Rita Moss");
  const facility = await admin.api.post("/facilities", {
    name: "Eastgate Medical",
    timezone: "America/New_York",
  });
  await api.post("/facilities/join", { inviteCode: facility.inviteCode });
  await api.post(`/employees/${employee.id}/submit`, { facilityId: facility.id });
  await admin.api.patch(`/vendors/${vendor.id}/access`, {
    status: "denied",
    reason: "We have no insurance on file",
  });

  const { id: groupId } = await api.post("/groups", { name: "Night crew" });
  await api.post("/employees", { fullName: "Ben Carter", email: generateEmail("ben") });
  for (const fullName of ["Hana Sato", "Luis Romero"]) {
    const { id } = await api.post("/employees", { fullName, groupId });
    await api.put(`/employees/${id}/portrait`, await buildPortraitForm());
  }
  return vendorAdmin;
}
