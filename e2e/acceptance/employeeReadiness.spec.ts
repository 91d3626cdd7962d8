import { createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

test("a new requirement reaches the employee's home with the button that fixes it", async ({
  openApp,
}) => {
  const { admin, employee, facility } = await createTenant();
  const page = await openApp(employee);
  await expect(page.getByRole("heading", { name: "Cleared for today" })).toBeVisible();

  await admin.api.patch(`/facilities/${facility.id}`, {
    requiredEmployeeDocumentTypes: ["photo_id", "criminal_record"],
  });

  await expect(page.getByText("Background check needed")).toBeVisible();
  await page.getByRole("button", { name: "Upload", exact: true }).click();
  await expect(page).toHaveURL(/document-upload.*type=criminal_record/);
});
