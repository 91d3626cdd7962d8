import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { Dimensions } from "react-native";
import { buildAssignment, buildBooking } from "../../../dev/records/bookings";
import { buildPage } from "../../../dev/records/page";
import { buildAlarmVisit, buildGrantedVisit, buildVisit } from "../../../dev/records/visits";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { api } from "../../api/generated";
import { DeskScreen } from "./DeskScreen";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("../../../assets/sounds/request.wav", () => "request.wav");
jest.mock("../../../assets/sounds/alarm.wav", () => "alarm.wav");

const MARISOL_REQUEST = buildVisit({ id: "visit-1", employeeName: "Marisol Vega" });
const TOM_REQUEST = buildVisit({
  id: "visit-2",
  employeeId: "employee-2",
  employeeName: "Tom Becker",
});
const ANDRE_ALARM = buildAlarmVisit({
  id: "visit-3",
  employeeId: "employee-3",
  employeeName: "Andre Cole",
});

/** `visits` are newest first. `setVisits` replaces them, as a realtime event would. */
async function renderDesk(visits, options = {}) {
  server.setResponse("listVisits", buildPage(visits));
  const { store, onNavigate } = await renderScreen(DeskScreen, { role: "security", ...options });
  await screen.findByText(visits.length > 0 ? "Deny" : "Nobody is waiting");

  async function setVisits(nextVisits) {
    server.setResponse("listVisits", buildPage(nextVisits));
    await act(async () => void store.dispatch(api.util.invalidateTags(["visit"])));
  }
  return { onNavigate, setVisits };
}

function findCard(employeeName) {
  return screen.findByRole("heading", { name: employeeName });
}

describe("queue", () => {
  it("explains an empty queue", async () => {
    await renderDesk([]);

    expect(screen.getByText("Nobody is waiting")).toBeOnTheScreen();
  });

  it("shows a request's credentials, hours, proximity and assignment", async () => {
    await renderDesk([buildVisit({ assignments: [buildAssignment({ label: "Bay 2" })] })]);

    for (const text of [
      "Insurance",
      "Photo ID",
      "Scheduled 7 AM – 3 PM",
      "At the building",
      "Bay 2",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("opens the request that has waited longest", async () => {
    await renderDesk([TOM_REQUEST, MARISOL_REQUEST]);

    expect(await findCard("Marisol Vega")).toBeOnTheScreen();
  });

  it("opens the visit that the route names", async () => {
    await renderDesk([TOM_REQUEST, MARISOL_REQUEST], { params: { visitId: TOM_REQUEST.id } });

    expect(await findCard("Tom Becker")).toBeOnTheScreen();
  });

  it("opens a visit whose row is pressed", async () => {
    await renderDesk([ANDRE_ALARM, MARISOL_REQUEST]);

    await pressButton(/Andre Cole/);

    expect(await findCard("Andre Cole")).toBeOnTheScreen();
  });

  it("keeps the open card when someone else arrives", async () => {
    const { setVisits } = await renderDesk([ANDRE_ALARM]);

    await setVisits([TOM_REQUEST, ANDRE_ALARM]);

    await screen.findByRole("button", { name: /Tom Becker/ });
    expect(await findCard("Andre Cole")).toBeOnTheScreen();
  });

  it("follows an alarm to the request that supersedes it", async () => {
    const successor = { ...ANDRE_ALARM, id: "visit-4", state: "requested", failures: [] };
    const { setVisits } = await renderDesk([ANDRE_ALARM]);

    await setVisits([successor, MARISOL_REQUEST]);

    await screen.findByRole("button", { name: "Grant" });
    expect(await findCard("Andre Cole")).toBeOnTheScreen();
  });

  it("lists the next bookings", async () => {
    server.setResponse("listBookings", buildPage([buildBooking({ vendorName: "Northwind HVAC" })]));

    await renderDesk([]);

    expect(await screen.findByText("Northwind HVAC")).toBeOnTheScreen();
  });

  it("finds an arrival by polling when no event comes", async () => {
    await renderDesk([]);

    server.setResponse("listVisits", buildPage([MARISOL_REQUEST]));

    expect(await findCard("Marisol Vega")).toBeOnTheScreen();
  });

  it("keeps the card under an Offline badge when the server is unreachable", async () => {
    const { setVisits } = await renderDesk([MARISOL_REQUEST]);
    server.setReachable(false);

    await setVisits([]);

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
    expect(await findCard("Marisol Vega")).toBeOnTheScreen();
  });

  it("shows a running roll call", async () => {
    const rollCall = { id: "roll-call-1", endedAt: null, entryCount: 3, safeCount: 1 };
    server.setResponse("listRollCalls", buildPage([rollCall]));

    await renderDesk([]);

    expect(await screen.findByText("Roll call in progress")).toBeOnTheScreen();
  });

  it("keeps the screen awake", async () => {
    await renderDesk([]);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it.each([
    ["request.wav", TOM_REQUEST],
    ["alarm.wav", ANDRE_ALARM],
  ])("plays %s for that kind of arrival, and nothing for the first load", async (sound, visit) => {
    const playSound = jest.fn();
    useAudioPlayer.mockImplementation((source) => ({
      play: () => playSound(source),
      seekTo: jest.fn(),
    }));
    const { setVisits } = await renderDesk([MARISOL_REQUEST]);

    await setVisits([visit, MARISOL_REQUEST]);

    await waitFor(() => expect(playSound.mock.calls).toEqual([[sound]]));
  });
});

describe("on a tablet", () => {
  const phoneWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it("keeps the open request's row beside its pane", async () => {
    await renderDesk([MARISOL_REQUEST]);

    expect(await screen.findByRole("button", { name: /Marisol Vega/ })).toBeOnTheScreen();
    expect(screen.getByText("Is this the person at the desk?")).toBeOnTheScreen();
  });
});

describe("decisions", () => {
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
});

describe("alarms", () => {
  it("shows the failure and offers no Grant", async () => {
    await renderDesk([ANDRE_ALARM]);

    expect(screen.getByText("Allowed Mon – Fri, 7 AM – 6 PM")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Grant" })).toBeNull();
  });

  it("shows a locked vendor's expired document and offers no Grant (acceptance check 5)", async () => {
    const expiredInsurance = {
      code: "document_expired",
      ownerType: "vendor",
      documentType: "general_liability",
    };

    await renderDesk([
      buildAlarmVisit({ credentials: [], failures: [{ code: "vendor_locked" }, expiredInsurance] }),
    ]);

    expect(screen.getByText("Company locked out")).toBeOnTheScreen();
    expect(screen.getByText("General liability expired")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Grant" })).toBeNull();
  });

  it("lets security ask the admins", async () => {
    await renderDesk([ANDRE_ALARM]);

    await pressButton("Ask admin");

    expect((await waitForRequest("askAdmin")).params).toEqual({ id: ANDRE_ALARM.id });
  });

  it("lets an admin allow that employee once", async () => {
    const { onNavigate } = await renderDesk([ANDRE_ALARM], { role: "admin" });

    await pressButton("Allow once");

    expect(onNavigate).toHaveBeenCalledWith("AccessOverrideEditor", {
      employeeId: "employee-3",
      locationId: "location-1",
    });
  });

  it("leads an admin to the vendor when the hours are not the problem", async () => {
    const alarm = buildAlarmVisit({ failures: [{ code: "vendor_locked" }] });
    const { onNavigate } = await renderDesk([alarm], { role: "admin" });

    await pressButton("Open vendor");

    expect(onNavigate).toHaveBeenCalledWith("VendorDetail", { vendorId: "vendor-1" });
  });
});
