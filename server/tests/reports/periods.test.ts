import { expect, it } from "vitest";
import { createCompletedVisit, listCells, runPreview } from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createGrantedVisit, createVisit } from "../support/fixtures/visits.js";
import { clock } from "../support/testServer.js";

async function createVisitIds(tenant, grantTimes) {
  const visits = await Promise.all(grantTimes.map((time) => createCompletedVisit(tenant, time)));
  return visits.map(({ id }) => id);
}

it("covers the calendar month in facility time", async () => {
  const tenant = await createTenant({ facility: { timezone: "America/Sao_Paulo" } });
  const visitIds = await createVisitIds(tenant, [
    "2027-02-01T02:59Z",
    "2027-02-01T03:00Z",
    "2027-03-01T02:59Z",
    "2027-03-01T03:00Z",
  ]);
  clock.setTime("2027-03-10T12:00Z");

  const result = await runPreview(tenant.admin, { period: "monthly", periodOffset: -1 });

  expect(result.items.map(({ id }) => id)).toEqual(visitIds.slice(1, 3));
});

it("covers Monday to Sunday in facility time when it is already Monday in UTC", async () => {
  const tenant = await createTenant();
  const visitIds = await createVisitIds(tenant, [
    "2026-12-28T04:59Z",
    "2026-12-28T05:00Z",
    "2027-01-04T04:59Z",
    "2027-01-04T05:00Z",
  ]);
  clock.setTime("2027-01-04T04:30Z");

  const result = await runPreview(tenant.admin);

  expect(result).toMatchObject({ fromDate: "2026-12-28", toDate: "2027-01-03" });
  expect(result.items.map(({ id }) => id)).toEqual(visitIds.slice(1, 3));
});

it("moves a custom range by its own length", async () => {
  const { admin } = await createTenant();

  const result = await runPreview(admin, {
    period: "custom",
    fromDate: "2027-01-11",
    toDate: "2027-01-20",
    periodOffset: -1,
  });

  expect(result).toMatchObject({ fromDate: "2027-01-01", toDate: "2027-01-10" });
});

it.each([
  { state: "granted", periodOffset: 0 },
  { state: "denied", periodOffset: -1 },
])(
  "puts a visit requested on Sunday and $state on Monday at periodOffset $periodOffset",
  async ({ state, periodOffset }) => {
    const { admin, employee, location } = await createTenant();
    await createVisit(employee, location, {
      state,
      requestedAt: new Date("2027-01-10T23:59-05:00"),
      decidedAt: new Date("2027-01-11T00:01-05:00"),
    });

    const result = await runPreview(admin, { periodOffset });

    expect(result.totals.visitCount).toBe(1);
  },
);

it.each([
  {
    start: "2027-03-13T22:00-05:00",
    end: "2027-03-14T06:00-04:00",
    expected: ["Mar 14, 6:00 AM", "7.00"],
  },
  {
    start: "2027-11-06T22:00-04:00",
    end: "2027-11-07T06:00-05:00",
    expected: ["Nov 7, 6:00 AM", "9.00"],
  },
])(
  "counts elapsed hours across the daylight-saving change after $start",
  async ({ start, end, expected }) => {
    const { admin, employee, location } = await createTenant();
    await createGrantedVisit(employee, location, {
      state: "checked_out",
      decidedAt: new Date(start),
      checkOutAt: new Date(end),
    });
    clock.setTime(end);

    const result = await runPreview(admin, { columns: ["checkedOut", "hours"] });

    expect(listCells(result)).toEqual([expected]);
  },
);

it("lists only the people on site, with their hours until now, in a real-time report", async () => {
  const tenant = await createTenant();
  await createCompletedVisit(tenant, "2027-01-11T10:00Z");
  await createGrantedVisit(tenant.employee, tenant.location, {
    decidedAt: new Date("2027-01-11T12:30Z"),
  });
  clock.setTime("2027-01-11T15:00Z");

  const result = await runPreview(tenant.admin, {
    period: "realtime",
    columns: ["outcome", "hours"],
  });

  expect(listCells(result)).toEqual([["On site", "2.50"]]);
});
