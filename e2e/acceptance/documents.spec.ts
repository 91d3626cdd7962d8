import { createEmployee, createSampleJpeg, createVendor } from "../support/tenant";
import { expect, test } from "../support/test";
import { chooseFile, submitCertificateForm } from "../support/uploads";

test("an upload queued offline arrives once after a reload", async ({ openApp }) => {
  const { vendorAdmin } = await createVendor();
  const page = await openApp(vendorAdmin, { path: "/documents" });
  await expect(page.getByText("No documents yet")).toBeVisible();
  await page.context().setOffline(true);
  await submitCertificateForm(page);
  await expect(page.getByRole("heading", { name: "Uploads" })).toBeVisible();

  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto("/documents");

  await expect(page.getByText("Not shared")).toBeVisible();
  expect((await vendorAdmin.api.get("/documents")).items).toMatchObject([
    { fileName: "certificate.jpg" },
  ]);
});

test("an employee adds a portrait", async ({ openApp }) => {
  const { vendor } = await createVendor();
  const page = await openApp(await createEmployee(vendor), { path: "/documents" });
  const photo = { name: "me.jpg", mimeType: "image/jpeg", buffer: await createSampleJpeg() };

  await page.getByRole("button", { name: "Add your portrait" }).click();
  await chooseFile(page, "Choose photo", photo);
  await page.getByRole("button", { name: "Use this portrait" }).click();

  await expect(page.getByText("Your portrait", { exact: true })).toBeVisible();
});
