import { screen } from "@testing-library/react-native";
import { buildAuditEvent } from "../../../../dev/records/auditEvents";
import { buildPage } from "../../../../dev/records/page";
import { buildAlarmVisit, buildGrantedVisit, buildVisit } from "../../../../dev/records/visits";
import { pressButton, waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { VisitDetailScreen } from "./VisitDetailScreen";

function renderVisit(visit, role = "security") {
  server.setResponse("getVisit", visit);
  return renderScreen(VisitDetailScreen, { role, params: { visitId: visit.id } });
}

it("checks a visit out after a confirmation", async () => {
  await renderVisit(buildGrantedVisit({ id: "visit-7" }));

  await pressButton("Check out");
  await screen.findByText("Check out Marisol Vega?");
  await pressButton("Check out");

  expect((await waitForRequest("checkOutVisit")).params).toEqual({ id: "visit-7" });
});

it.each(["requested", "alarm"])("opens the desk for a visit in state %s", async (state) => {
  const { onNavigate } = await renderVisit(buildVisit({ id: "visit-7", state }), "admin");

  await pressButton("Answer at the desk");

  expect(onNavigate).toHaveBeenCalledWith("Desk", { visitId: "visit-7" });
});

it("takes security to its Desk tab", async () => {
  const { onNavigate } = await renderVisit(buildVisit({ id: "visit-7" }), "security");

  await pressButton("Answer at the desk");

  expect(onNavigate).toHaveBeenCalledWith(
    "DeskTab",
    expect.objectContaining({ screen: "Desk", params: { visitId: "visit-7" } }),
  );
});

it("shows security that a visit ended automatically (acceptance check 7)", async () => {
  const checkOutAt = new Date().toISOString();

  await renderVisit(buildGrantedVisit({ state: "auto_checked_out", checkOutAt }), "security");

  expect(await screen.findByText("Auto checked out")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check out" })).not.toBeOnTheScreen();
});

it("offers a vendor admin no check-out", async () => {
  await renderVisit(buildGrantedVisit(), "vendor_admin");
  await screen.findByText("Marisol Vega");

  expect(screen.queryByRole("button", { name: "Check out" })).not.toBeOnTheScreen();
});

it("shows the length of a finished visit", async () => {
  await renderVisit(
    buildGrantedVisit({
      state: "checked_out",
      decidedAt: "2027-01-11T12:00:00Z",
      checkOutAt: "2027-01-11T19:45:00Z",
    }),
  );

  expect(await screen.findByText("7 h 45 min")).toBeOnTheScreen();
});

it("shows why entry was denied", async () => {
  await renderVisit(buildVisit({ state: "denied", denyReasonCode: "photo_mismatch" }));

  expect(await screen.findByText("Photo doesn’t match")).toBeOnTheScreen();
});

it("lists an alarm's failed checks", async () => {
  await renderVisit(buildAlarmVisit());

  expect(await screen.findByText("Outside access hours")).toBeOnTheScreen();
});

it("warns about a visit that is open for over 14 hours", async () => {
  await renderVisit(buildGrantedVisit({ isOverdue: true }));

  expect(await screen.findByText("On site for over 14 hours")).toBeOnTheScreen();
});

it("shows the visit's timeline, oldest first", async () => {
  server.setResponse(
    "listVisitEvents",
    buildPage([
      buildAuditEvent({ id: "event-2", sentence: "Tom checked out" }),
      buildAuditEvent({ id: "event-1", sentence: "Tom asked to enter" }),
    ]),
  );
  await renderVisit(buildGrantedVisit());

  const [firstSentence] = await screen.findAllByText(/^Tom /);

  expect(firstSentence).toHaveTextContent("Tom asked to enter");
});
