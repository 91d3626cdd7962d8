import { approveEmployee, createEmployee, createTenant } from "../support/tenant";
import { expect, test } from "../support/test";

const ENDED_WINDOW = { toDate: "2020-12-31" };

test("check 4: a scan outside every access window shows an alarm card at the desk", async ({
  openApp,
}) => {
  const { employee, location, security } = await createTenant({ accessWindow: ENDED_WINDOW });
  const desk = await openApp(security);
  await expect(desk.getByText("Nobody is waiting")).toBeVisible();

  const visit = await employee.api.post("/visits/scan", { qrToken: location.qrToken });

  expect(visit.state).toBe("alarm");
  await expect(desk.getByText("Unauthorized arrival")).toBeVisible({ timeout: 5000 });
  await expect(desk.getByRole("heading", { name: "Marisol Vega" })).toBeVisible();
  await expect(desk.getByText("Outside access hours")).toBeVisible();
  await expect(desk.getByRole("button", { name: "Grant" })).toHaveCount(0);
});

test("an alarm's buttons are above the tab bar on a small phone", async ({ openApp }) => {
  const { employee, location, security } = await createTenant({ accessWindow: ENDED_WINDOW });
  await employee.api.post("/visits/scan", { qrToken: location.qrToken });
  const desk = await openApp(security, {
    viewport: { width: 320, height: 568 },
    reducedMotion: "reduce",
  });

  const buttonBox = await desk.getByRole("button", { name: "Deny" }).boundingBox();
  const tabBox = await desk.getByRole("tab", { name: "Desk" }).boundingBox();

  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBox.y);
});

test("a double tap on Grant admits only the first person", async ({ openApp }) => {
  const tenant = await createTenant();
  const secondEmployee = await createEmployee(tenant.vendor, "Tom Becker");
  await approveEmployee(tenant, secondEmployee);
  for (const { api } of [tenant.employee, secondEmployee]) {
    await api.post("/visits/scan", { qrToken: tenant.location.qrToken });
  }
  const desk = await openApp(tenant.security);

  await desk.getByRole("button", { name: "Grant" }).dblclick({ delay: 150 });

  await expect(desk.getByRole("heading", { name: "Tom Becker" })).toBeVisible();
  await expect(desk.getByRole("heading", { name: "Marisol Vega" })).toHaveCount(0);
  await expect(desk.getByRole("button", { name: "Grant" })).toBeEnabled();
  expect((await tenant.security.api.get("/visits")).items).toMatchObject([
    { employeeName: "Tom Becker", state: "requested" },
    { employeeName: "Marisol Vega", state: "granted" },
  ]);
});

test("security denies a request with a preset reason", async ({ openApp }) => {
  const { employee, location, security } = await createTenant();
  const visit = await employee.api.post("/visits/scan", { qrToken: location.qrToken });
  const desk = await openApp(security);

  await desk.getByRole("button", { name: "Deny" }).click();
  await desk.getByRole("radio", { name: "Not at the desk" }).click();
  await desk.getByRole("button", { name: "Deny entry" }).click();

  await expect(desk.getByText("Nobody is waiting")).toBeVisible();
  await expect(desk.getByRole("dialog")).toHaveCount(0);
  expect(await employee.api.get(`/visits/${visit.id}`)).toMatchObject({
    state: "denied",
    denyReasonCode: "not_at_desk",
  });
});

test("security checks in an employee by name and grants entry", async ({ openApp }) => {
  const { security } = await createTenant();
  const desk = await openApp(security);

  await desk.getByRole("button", { name: "Check in by name" }).click();
  await desk.getByRole("textbox", { name: "Search by name" }).fill("vega");
  await desk.getByRole("button", { name: "Marisol Vega" }).click();
  await desk.getByRole("button", { name: "Start check-in" }).click();
  await expect(desk.getByText("Manual check-out")).toBeVisible();
  await desk.getByRole("button", { name: "Grant" }).click();

  await expect(desk.getByText("Nobody is waiting")).toBeVisible();
  expect((await security.api.get("/visits")).items).toMatchObject([
    { state: "granted", isCheckInByName: true },
  ]);
});

test("one-time access turns an alarm into a request that security grants", async ({ openApp }) => {
  const { admin, employee, location, security } = await createTenant({
    accessWindow: ENDED_WINDOW,
  });
  const alarm = await employee.api.post("/visits/scan", { qrToken: location.qrToken });
  const desk = await openApp(security);
  await desk.getByRole("button", { name: "Ask admin" }).click();
  await expect(desk.getByRole("button", { name: "Admin asked" })).toBeVisible();

  const adminPage = await openApp(admin, { path: "/live/desk" });
  await adminPage.getByRole("button", { name: "Allow once" }).click();
  await adminPage.getByRole("textbox", { name: "Reason" }).fill("Burst pipe");
  await adminPage.getByRole("button", { name: "Allow access" }).click();

  await expect(desk.getByText(/^Allowed once until/)).toBeVisible();
  await desk.getByRole("button", { name: "Grant" }).click();
  await expect(desk.getByText("Nobody is waiting")).toBeVisible();
  const { successorId } = await employee.api.get(`/visits/${alarm.id}`);
  expect(await employee.api.get(`/visits/${successorId}`)).toMatchObject({ state: "granted" });
});
