import { screen, waitFor } from "@testing-library/react-native";
import { buildAuditEvent } from "../../../dev/records/auditEvents";
import { buildPage } from "../../../dev/records/page";
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  setCurrentTime,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { AuditTrailScreen } from "./AuditTrailScreen";

function renderTrail(events = []) {
  server.setResponse("listAuditEvents", buildPage(events));
  return renderScreen(AuditTrailScreen, { role: "admin" });
}

function getLastQuery() {
  return server.listRequests("listAuditEvents").at(-1).query;
}

it("shows an event's sentence and note", async () => {
  await renderTrail([
    buildAuditEvent({ sentence: "Omar denied entry to Tom", note: "Reason: No badge" }),
  ]);

  expect(await screen.findByText("Omar denied entry to Tom")).toBeOnTheScreen();
  expect(screen.getByText("Reason: No badge")).toBeOnTheScreen();
});

it("puts one heading above the events of a day in facility time", async () => {
  setCurrentTime("2027-01-11T15:00:00Z");

  await renderTrail([
    buildAuditEvent({ id: "event-2", createdAt: "2027-01-11T04:59:00Z" }),
    buildAuditEvent({ id: "event-1", createdAt: "2027-01-10T15:00:00Z" }),
  ]);

  expect(await screen.findByRole("heading", { name: /^(Today|Yesterday)$/ })).toHaveTextContent(
    "Yesterday",
  );
});

it("explains an empty trail", async () => {
  await renderTrail();

  expect(await screen.findByText("Nothing recorded yet")).toBeOnTheScreen();
});

it("says that a search has no matches", async () => {
  await renderTrail();

  await fillField("Search by name", " Zelda ");

  expect(await screen.findByText("No matches")).toBeOnTheScreen();
  expect(getLastQuery()).toEqual({ search: "Zelda" });
});

it("filters by category", async () => {
  await renderTrail();

  await pressControl("radio", "Roll calls");

  await waitFor(() => expect(getLastQuery()).toEqual({ category: "roll_calls" }));
});

it("filters from a picked day", async () => {
  await renderTrail();

  await pressButton("Choose dates");
  await pickDateTime("First day", new Date(2027, 0, 5));
  await pressButton("Apply");

  await waitFor(() => expect(getLastQuery()).toEqual({ fromDate: "2027-01-05" }));
});

it("refuses a last day before the first day", async () => {
  await renderTrail();

  await pressButton("Choose dates");
  await pickDateTime("First day", new Date(2027, 0, 5));
  await pickDateTime("Last day", new Date(2027, 0, 4));
  await pressButton("Apply");

  expect(await screen.findByText("The last day can’t be before the first day.")).toBeOnTheScreen();
});

it("exports with the current filter", async () => {
  await renderTrail();
  await pressControl("radio", "Approvals");

  await pressButton("Export CSV");

  expect((await waitForRequest("exportAuditCsv")).query).toEqual({ category: "approvals" });
});
