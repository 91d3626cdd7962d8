import { screen, waitFor } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { buildPage } from "../../../dev/records/page";
import { buildVisit } from "../../../dev/records/visits";
import { pressButton, setCurrentTime, waitForRequest } from "../../../dev/testing/interactions";
import { mockLocationModule } from "../../../dev/testing/mockLocationModule";
import { closeApp, emitForeground } from "../../../dev/testing/renderApp";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { api } from "../../api/generated";
import { backgroundLocationTracker } from "../../services/tracking/backgroundLocationTracker";
import { markDisclosureSeen } from "../../services/tracking/disclosureStorage";
import { stopTracking } from "../../services/tracking/reconcileTracking";
import { AutoCheckOutOffer } from "./AutoCheckOutOffer";
import { AutoCheckOutProvider } from "./AutoCheckOutProvider";
import { CheckOutModeLine } from "./CheckOutModeLine";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const AUTOMATIC_TEXT = "We’ll check you out when you leave";
const DISCLOSURE_TITLE = "Check out automatically";
const UNDETERMINED = { foregroundStatus: "undetermined", backgroundStatus: "undetermined" };
const services = { locationTracker: backgroundLocationTracker };

function PassScreen() {
  return (
    <AutoCheckOutProvider>
      <CheckOutModeLine />
      <AutoCheckOutOffer />
    </AutoCheckOutProvider>
  );
}

function renderPass() {
  return renderScreen(PassScreen, { role: "employee", services });
}

/** Resolves once the phone tracks a visit and the server has recorded that. */
async function renderTrackingPass() {
  const locationState = mockLocationModule();
  server.setResponse("getVisit", buildVisit({ isAutoCheckOutEnabled: true }));
  const { store } = await renderPass();
  await screen.findByText(AUTOMATIC_TEXT);
  return { locationState, store };
}

async function renderOfflineAfterOneHour() {
  server.setReachable(false);
  setCurrentTime(addHours(Date.now(), 1).toISOString());
  const { store } = await renderScreen(PassScreen, { services });
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

beforeEach(() => {
  server.setResponse("listVisits", buildPage([buildVisit()]));
  server.setResponse("getVisit", buildVisit());
  server.setResponse("setAutoCheckOut", buildVisit());
});

describe("with permission", () => {
  it("starts updates while waiting for security, also for a stationary phone", async () => {
    await renderTrackingPass();

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: "Automatic check-out is on" },
    });
  });

  it("tells the server that check-out is automatic", async () => {
    mockLocationModule();

    await renderPass();

    expect((await waitForRequest("setAutoCheckOut")).body).toEqual({ isEnabled: true });
  });

  it("stops updates when the request is denied", async () => {
    const { locationState, store } = await renderTrackingPass();
    server.setResponse("listVisits", buildPage([]));
    server.setResponse("getVisit", buildVisit({ state: "denied" }));

    store.dispatch(api.util.invalidateTags(["visit"]));

    await waitFor(() => expect(locationState.isUpdating).toBe(false));
  });

  it("resumes updates after a restart without signal", async () => {
    const { locationState } = await renderTrackingPass();
    await closeApp();
    locationState.isUpdating = false;

    await renderOfflineAfterOneHour();

    await waitFor(() => expect(locationState.isUpdating).toBe(true));
  });

  it("does not start updates for a visit known only from an old cache", async () => {
    const { locationState } = await renderTrackingPass();
    await closeApp();
    await stopTracking(services);

    await renderOfflineAfterOneHour();

    expect(locationState.isUpdating).toBe(false);
  });

  it("repeats a refused start on the next foreground", async () => {
    mockLocationModule();
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("App is in the background"));
    await renderPass();
    await waitForRequest("getVisit");

    await emitForeground();

    expect(await screen.findByText(AUTOMATIC_TEXT)).toBeOnTheScreen();
  });

  it("tells the server when the permission is withdrawn in Settings", async () => {
    const { locationState } = await renderTrackingPass();
    locationState.backgroundStatus = "denied";

    await emitForeground();

    expect((await waitForRequest("setAutoCheckOut")).body).toEqual({ isEnabled: false });
  });
});

describe("the disclosure", () => {
  it("appears before any permission prompt", async () => {
    mockLocationModule(UNDETERMINED);

    await renderPass();

    expect(await screen.findByText(DISCLOSURE_TITLE)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("turns automatic check-out on when both prompts are accepted", async () => {
    mockLocationModule(UNDETERMINED);
    await renderPass();

    await pressButton("Continue");

    expect(await screen.findByText(AUTOMATIC_TEXT)).toBeOnTheScreen();
  });

  it("skips the background prompt after the first prompt is refused", async () => {
    mockLocationModule({ ...UNDETERMINED, promptAnswer: "denied" });
    await renderPass();

    await pressButton("Continue");

    await screen.findByText("Open Settings");
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("opens only from the pass once it has been seen", async () => {
    mockLocationModule(UNDETERMINED);
    await markDisclosureSeen();
    await renderPass();
    await screen.findByText("Make it automatic");
    expect(screen.queryByText(DISCLOSURE_TITLE)).toBeNull();

    await pressButton("Make it automatic");

    expect(await screen.findByText(DISCLOSURE_TITLE)).toBeOnTheScreen();
  });
});

describe("manual check-out", () => {
  const accuracyDetails = Platform.select({
    ios: { ios: { accuracy: "reduced" } },
    android: { android: { accuracy: "coarse" } },
  });

  it.each([
    ["denied location", { foregroundStatus: "denied" }, /always allow Gatewell/],
    ["denied background location", { backgroundStatus: "denied" }, /always allow Gatewell/],
    ["approximate location", { accuracyDetails }, /turn on precise location/],
    ["location turned off", { areServicesEnabled: false }, /turn on your phone’s location/],
  ])("applies with %s", async (_description, locationValues, expectedReason) => {
    mockLocationModule(locationValues);

    await renderPass();

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  });

  it("applies in a browser", async () => {
    await renderScreen(PassScreen, { role: "employee" });

    expect(await screen.findByText(/A browser can’t tell when you leave/)).toBeOnTheScreen();
  });

  it("offers Settings after a denial", async () => {
    mockLocationModule({ backgroundStatus: "denied" });
    await renderPass();

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("ends on the return from Settings with the permission", async () => {
    const locationState = mockLocationModule({ backgroundStatus: "denied" });
    await renderPass();
    await screen.findByText("Open Settings");
    locationState.backgroundStatus = "granted";

    await emitForeground();

    expect(await screen.findByText(AUTOMATIC_TEXT)).toBeOnTheScreen();
  });
});
