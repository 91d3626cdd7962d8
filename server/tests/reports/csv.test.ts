import { buffer } from "node:stream/consumers";
import { expect, it, vi } from "vitest";
import { streamCsv } from "../../src/db/streamCsv.js";
import {
  createCompletedVisit,
  createManyVisits,
  createReport,
} from "../support/fixtures/reports.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { parseCsv } from "../support/parseCsv.js";
import { database, serverUrl } from "../support/testServer.js";

async function downloadCsv(admin, values = {}) {
  const report = await createReport(admin, values);
  return (await admin.api.get(`/reports/${report.id}/csv`).responseType("blob").expect(200)).body;
}

function countBusyConnections() {
  return database.$client.totalCount - database.$client.idleCount;
}

it("exports 251 visits with a byte order mark and both names as text", async () => {
  const tenant = await createTenant({
    vendor: { name: 'Müller, "A" & Co' },
    employee: { fullName: "=1+1" },
  });
  await createManyVisits(tenant, 251);

  const content = await downloadCsv(tenant.admin, { columns: ["employee", "vendor"] });

  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(content)).toEqual(
    Array(251).fill({ Employee: "'=1+1", Vendor: 'Müller, "A" & Co' }),
  );
});

it("quotes a name that contains a line break", async () => {
  const tenant = await createTenant({ employee: { fullName: "Ana\nRuiz" } });
  await createManyVisits(tenant, 1);

  const content = await downloadCsv(tenant.admin, { columns: ["employee", "hours"] });

  expect(content.toString()).toBe('\uFEFFEmployee,Hours\r\n"Ana\nRuiz",1.00\r\n');
});

it("exports every column by default, with times in facility time", async () => {
  const tenant = await createTenant();
  await createCompletedVisit(tenant, "2027-01-11T07:02-05:00", 90);

  expect(parseCsv(await downloadCsv(tenant.admin))).toEqual([
    {
      Employee: "Marisol Vega",
      Vendor: "Brightline Cleaning",
      Group: "",
      Location: "Loading dock",
      Outcome: "Checked out",
      "Checked in": "2027-01-11 07:02",
      "Checked out": "2027-01-11 08:32",
      Hours: "1.50",
      "Decided by": "Omar Haddad",
      Reason: "",
      Dock: "",
      Elevator: "",
    },
  ]);
});

it("exports the header of a report without visits", async () => {
  const { admin } = await createTenant();

  const content = await downloadCsv(admin, { columns: ["hours", "employee"] });

  expect(content.toString()).toBe("\uFEFFHours,Employee\r\n");
});

it("releases the database connection when the client disconnects", async () => {
  const tenant = await createTenant();
  await createManyVisits(tenant, 10_000);
  const initialCount = countBusyConnections();
  const response = await fetch(`${serverUrl}/report-preview/csv?period=weekly`, {
    headers: { Authorization: `Bearer ${tenant.admin.token}` },
  });
  expect(countBusyConnections()).toBe(initialCount + 1);

  await response.body.cancel();

  await vi.waitFor(() => expect(countBusyConnections()).toBe(initialCount), { timeout: 5000 });
});

it("fails the stream instead of ending it when the query fails midway", async () => {
  const query = {
    sql: "select 1 / (2000 - value) from generate_series(1, 3000) as value",
    params: [],
  };

  const stream = await streamCsv(database, query, ["Quotient"]);

  await expect(buffer(stream)).rejects.toThrow("division by zero");
});
