import { API_URL } from "../support/environment";
import { createFacility, createLocation } from "../support/tenant";
import { expect, test } from "../support/test";

function blockApi(page) {
  return page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
}

test("a list opens from the cache after a restart with the API unreachable", async ({
  openApp,
}) => {
  const { admin } = await createFacility();
  await createLocation(admin);
  const page = await openApp(admin, { path: "/settings/locations" });
  await page.waitForFunction(() => localStorage.getItem("persist:api")?.includes("Loading dock"));
  await blockApi(page);

  await page.reload();

  await expect(page.getByRole("button", { name: "Loading dock" })).toBeVisible();
  await expect(page.getByRole("status").filter({ hasText: /^Offline · / })).toBeVisible();
});

test("a sign-out made with the API unreachable is completed on the next start", async ({
  openApp,
}) => {
  const { admin } = await createFacility();
  const page = await openApp(admin, { path: "/settings/account" });
  await page.getByRole("button", { name: "Sign out" }).click();
  await blockApi(page);
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByLabel("Work email")).toBeVisible();
  await page.unrouteAll();

  await Promise.all([page.waitForResponse(`${API_URL}/auth/sign-out`), page.reload()]);

  await expect(admin.api.get("/me")).rejects.toThrow("returned 401");
});
