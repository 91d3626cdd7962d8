import { readFile } from "node:fs/promises";
import { admitEmployee } from "../support/admitEmployee";
import { createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

const GRANT_SENTENCE = "Omar Haddad granted entry to Marisol Vega";
const APPROVAL_SENTENCE = "Dana Reyes approved Marisol Vega";

test("an admin reads, filters and exports the audit trail", async ({ openApp }) => {
  const tenant = await createTenant();
  await admitEmployee(tenant, tenant.employee);
  const page = await openApp(tenant.admin, { path: "/settings" });

  await page.getByRole("button", { name: "Audit trail" }).click();
  await expect(page.getByText(GRANT_SENTENCE)).toBeVisible();

  await page.getByRole("radio", { name: "Approvals" }).click();
  await expect(page.getByText(GRANT_SENTENCE)).toBeHidden();
  await expect(page.getByText(APPROVAL_SENTENCE)).toBeVisible();

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  const csv = await readFile(await (await downloadEvent).path(), "utf8");
  expect(csv).toContain(APPROVAL_SENTENCE);
  expect(csv).not.toContain(GRANT_SENTENCE);
});
