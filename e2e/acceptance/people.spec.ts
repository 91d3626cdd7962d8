import { buildPortraitForm, createFacility, createTenant, createVendor } from "../support/tenant";
import { expect, test } from "../support/test";
import { buildCsvFile, chooseFile } from "../support/uploads";

test("a vendor admin enrolls an employee and submits them to a facility", async ({ openApp }) => {
  const { admin, facility } = await createFacility();
  const { vendorAdmin } = await createVendor();
  await vendorAdmin.api.post("/facilities/join", { inviteCode: facility.inviteCode });
  const page = await openApp(vendorAdmin, { path: "/people" });

  await page.getByRole("button", { name: "Enroll employee" }).first().click();
  await page.getByLabel("Full name").fill("Noah Kim");
  await page.getByRole("button", { name: "Enroll", exact: true }).click();
  await expect(page.getByText("Add a portrait first")).toBeVisible();

  const { items } = await vendorAdmin.api.get("/employees");
  await vendorAdmin.api.put(`/employees/${items[0].id}/portrait`, await buildPortraitForm());
  await page.getByRole("button", { name: "Submit", exact: true }).click();

  await expect(page.getByRole("button", { name: /Harbor Tower.*Pending/ })).toBeVisible();
  expect(await admin.api.get("/employees")).toMatchObject({
    items: [{ fullName: "Noah Kim", status: "pending" }],
  });
});

test("a vendor admin corrects a CSV file after its preview and imports it", async ({ openApp }) => {
  const invalidFile = buildCsvFile("Name;Email\r\nJosé Núñez;jose.example.com\r\nIvy Chen;\r\n");
  const correctedFile = buildCsvFile("Name;Email\r\nJosé Núñez;jose@example.com\r\nIvy Chen;\r\n");
  const { vendorAdmin } = await createVendor();
  const page = await openApp(vendorAdmin, { path: "/people" });
  await page.getByRole("button", { name: /Import people/ }).click();

  await chooseFile(page, "Choose a file", invalidFile);
  await expect(page.getByText("Row 2")).toBeVisible();
  await chooseFile(page, "Choose another file", correctedFile);
  await page.getByRole("button", { name: "Import 2 employees" }).click();

  await expect(page.getByRole("button", { name: /José Núñez/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Ivy Chen/ })).toBeVisible();
});

test("a vendor admin finds what keeps an employee out and opens its fix", async ({ openApp }) => {
  const { vendorAdmin, facility } = await createTenant();
  const { id } = await vendorAdmin.api.post("/employees", { fullName: "Noah Kim" });
  await vendorAdmin.api.put(`/employees/${id}/portrait`, await buildPortraitForm());
  await vendorAdmin.api.post(`/employees/${id}/submit`, { facilityId: facility.id });
  const page = await openApp(vendorAdmin);

  await page.getByRole("button", { name: /1\/2.*Harbor Tower.*1 needs attention/ }).click();
  await expect(page.getByRole("button", { name: /Marisol Vega.*Cleared/ })).toBeVisible();
  await expect(page.getByText("Photo ID needed")).toBeVisible();
  await page.getByRole("button", { name: "Upload", exact: true }).click();

  await expect(page).toHaveURL(new RegExp(`document-upload.*ownerId=${id}.*type=photo_id`));
});

test("a sheet with typed text asks before it is dismissed", async ({ openApp }) => {
  const { vendorAdmin } = await createVendor();
  const page = await openApp(vendorAdmin, { path: "/people/groups" });
  await page.getByRole("button", { name: "Add group" }).first().click();
  await page.getByLabel("Group name").fill("Weekend crew");

  await page.getByRole("button", { name: "Close" }).click({ position: { x: 20, y: 200 } });

  await expect(page.getByText("Discard your changes?")).toBeVisible();
  await expect(page.getByLabel("Group name")).toHaveValue("Weekend crew");
});
