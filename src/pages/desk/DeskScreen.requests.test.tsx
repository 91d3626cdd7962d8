import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAssignment } from "../../../dev/records/bookings";
import { buildAlarmVisit, buildGrantedVisit, buildVisit } from "../../../dev/records/visits";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import {
  findCard,
  MARISOL_REQUEST,
  renderDesk,
  TOM_REQUEST,
} from "../../../dev/testing/renderDesk";
import { server } from "../../../dev/testing/server";

it.each([
  ["Insurance", {}],
  ["Photo ID", {}],
  ["Scheduled 7 AM – 3 PM", { matchedHours: { startTime: "07:00", endTime: "15:00" } }],
  ["At the building", { proximity: "inside" }],
  ["Bay 2", { assignments: [buildAssignment({ label: "Bay 2" })] }],
])("shows the badge %s", async (expectedText, values) => {
  await renderDesk([buildVisit(values)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("grants with one tap", async () => {
  await renderDesk([MARISOL_REQUEST]);

  await pressButton("Grant");

  expect(await waitForRequest("decideVisit")).toMatchObject({
    params: { id: MARISOL_REQUEST.id },
    body: { decision: "grant" },
  });
});

it("opens the next request after a grant", async () => {
  server.setResponse("decideVisit", buildGrantedVisit());
  await renderDesk([TOM_REQUEST, MARISOL_REQUEST]);

  await pressButton("Grant");

  expect(await findCard("Tom Becker")).toBeOnTheScreen();
});

it("disables Grant for a moment on the next card, so a double tap cannot admit that person", async () => {
  await renderDesk([TOM_REQUEST, MARISOL_REQUEST]);
  const nextRow = await screen.findByRole("button", { name: /Tom Becker/ });

  fireEvent.press(nextRow);

  expect(screen.getByRole("button", { name: "Grant" })).toBeDisabled();
  await waitFor(() => expect(screen.getByRole("button", { name: "Grant" })).toBeEnabled());
});

it("says that entry was not granted when the check fails at the grant", async () => {
  server.setResponse("decideVisit", buildAlarmVisit());
  await renderDesk([MARISOL_REQUEST]);

  await pressButton("Grant");

  expect(await screen.findByText(/Entry was not granted/)).toBeOnTheScreen();
});

it("denies with a preset's code", async () => {
  await renderDesk([MARISOL_REQUEST]);

  await pressButton("Deny");
  await pressControl("radio", "Not at the desk");
  await pressButton("Deny entry");

  expect((await waitForRequest("decideVisit")).body).toEqual({
    decision: "deny",
    denyReasonCode: "not_at_desk",
  });
});

it("denies with a typed reason", async () => {
  await renderDesk([MARISOL_REQUEST]);

  await pressButton("Deny");
  await pressControl("radio", "Another reason");
  await fillField("Reason", "No safety boots");
  await pressButton("Deny entry");

  expect((await waitForRequest("decideVisit")).body).toEqual({
    decision: "deny",
    reason: "No safety boots",
  });
});

it("names the officer who decided first", async () => {
  server.setError("decideVisit", 409, {
    code: "visit_already_granted",
    details: { decidedByName: "Omar Haddad" },
  });
  await renderDesk([MARISOL_REQUEST]);

  await pressButton("Deny");
  await pressButton("Deny entry");

  expect(await screen.findByText("Omar Haddad already granted this entry.")).toBeOnTheScreen();
});
