import { createFacility, createLocation } from "./tenant";

export async function createAdminWithLocation() {
  const { admin } = await createFacility();
  await createLocation(admin);
  return admin;
}
