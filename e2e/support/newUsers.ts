// Signed-in users who have added no record yet.
import { createEmployee, createFacility, createVendor } from "./tenant";

export async function createNewAdmin() {
  return (await createFacility()).admin;
}

export async function createNewVendorAdmin() {
  return (await createVendor()).vendorAdmin;
}

export async function createNewEmployee() {
  return createEmployee((await createVendor()).vendor);
}
