import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildAssignment } from "../../../dev/records/bookings";
import { buildPage } from "../../../dev/records/page";
import { buildAlarmVisit, buildGrantedVisit, buildVisit } from "../../../dev/records/visits";
import { pressButton, setCurrentTime, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { CheckInScreen } from "./CheckInScreen";

function renderVisit(visit, openVisits = []) {
  server.setResponse("getVisit", visit);
  server.setResponse("listVisits", buildPage(openVisits));
  return renderScreen(CheckInScreen, { role: "employee", params: { visitId: visit.id } });
}

it("polls while waiting, and shows the pass once security grants entry", async () => {
  await renderVisit(buildVisit());
  await screen.findByText("Waiting for security");

  server.setResponse("getVisit", buildGrantedVisit());

  expect(await screen.findByText("Entry granted")).toBeOnTheScreen();
});

it("announces a denial to a screen reader", async () => {
  await renderVisit(buildVisit());
  await screen.findByText("Waiting for security");

  server.setResponse("getVisit", buildVisit({ state: "denied" }));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Entry denied"),
  );
});

it("cancels the request", async () => {
  server.setResponse("cancelVisit", buildVisit({ state: "cancelled" }));
  await renderVisit(buildVisit({ id: "visit-1" }));

  await pressButton("Cancel request");

  expect((await waitForRequest("cancelVisit")).params).toEqual({ id: "visit-1" });
});

it("offers to close a visit left open at another facility", async () => {
  server.setResponse("checkOutVisit", buildVisit({ state: "checked_out" }));
  const otherVisit = buildGrantedVisit({ id: "visit-9", facilityId: "facility-2" });
  await renderVisit(buildVisit(), [buildVisit(), otherVisit]);

  await pressButton("Close that visit");

  expect((await waitForRequest("checkOutVisit")).params).toEqual({ id: "visit-9" });
});

it("shows the dock on the pass", async () => {
  await renderVisit(buildGrantedVisit({ assignments: [buildAssignment({ label: "Bay 2" })] }));

  expect(await screen.findByText("Bay 2")).toBeOnTheScreen();
});

it("shows an evacuation on the pass", async () => {
  const entry = {
    id: "entry-1",
    isSafe: false,
    timezone: "UTC",
    startedAt: "2027-01-11T15:00:00Z",
  };
  server.setResponse("listOwnRollCallEntries", buildPage([entry]));

  await renderVisit(buildGrantedVisit());

  expect(await screen.findByText("Evacuate now")).toBeOnTheScreen();
});

it("runs the pass's clock in facility time", async () => {
  setCurrentTime("2027-01-11T15:00:00Z");
  await renderVisit(buildGrantedVisit({ timezone: "Pacific/Honolulu" }));
  const clock = await screen.findByText(/^Mon, Jan 11 · 5:00:\d\d\sAM$/);
  const initialText = clock.props.children;

  await waitFor(() => expect(clock.props.children).not.toBe(initialText));
});

it("shows no pass for a visit granted over 14 hours ago", async () => {
  await renderVisit(buildGrantedVisit({ noPassReason: "overdue" }));

  await screen.findByText(/over 14 hours ago/);

  expect(screen.queryByText("Entry granted")).not.toBeOnTheScreen();
});

it("opens the scanner after closing a visit that gives no pass", async () => {
  server.setResponse("checkOutVisit", buildVisit({ state: "checked_out" }));
  const { onNavigate } = await renderVisit(buildGrantedVisit({ noPassReason: "check_failed" }));

  await pressButton("Close it and check in again");

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Scanner", undefined));
});

it("lists every failed check of an alarm", async () => {
  const failures = [{ code: "vendor_locked" }, { code: "outside_access_window" }];

  await renderVisit(buildAlarmVisit({ failures }));

  expect(await screen.findByText("Company locked out")).toBeOnTheScreen();
  expect(screen.getByText("Outside access hours")).toBeOnTheScreen();
});

it("follows an alarm to the visit that supersedes it", async () => {
  await renderVisit(buildAlarmVisit());
  await screen.findByText("You can’t enter yet");

  server.setResponse(
    "getVisit",
    buildAlarmVisit({ state: "cancelled", cancelReason: "superseded", successorId: "visit-2" }),
  );

  await waitFor(() =>
    expect(server.listRequests("getVisit").at(-1).params).toEqual({ id: "visit-2" }),
  );
});

it.each([
  ["Photo doesn’t match", { state: "denied", denyReasonCode: "photo_mismatch" }],
  ["The dock is flooded", { state: "denied", denyReason: "The dock is flooded" }],
  ["Nobody answered", { state: "cancelled", cancelReason: "timeout" }],
  ["Request cancelled", { state: "cancelled", cancelReason: "employee" }],
  ["You’re checked out", { state: "checked_out" }],
  ["Checked out automatically", { state: "auto_checked_out" }],
])("shows “%s” for %j", async (expectedText, values) => {
  await renderVisit(buildVisit(values));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
