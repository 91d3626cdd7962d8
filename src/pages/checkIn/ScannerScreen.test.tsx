import { act, screen, waitFor } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import * as Location from "expo-location";
import { AppState, Linking } from "react-native";
import { buildPage } from "../../../dev/records/page";
import { buildGrantedVisit, buildVisit } from "../../../dev/records/visits";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { ScannerScreen } from "./ScannerScreen";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  server.setResponse("listVisits", buildPage([]));
  server.setResponse("scanQrCode", buildVisit({ id: "visit-1" }));
});

function renderScanner() {
  return renderScreen(ScannerScreen, { role: "employee" });
}

function findCamera() {
  return waitFor(() => screen.UNSAFE_getByType(CameraView));
}

async function detectCode(data, callbackCount = 1) {
  const { onBarcodeScanned } = (await findCamera()).props;
  await act(async () => {
    for (let index = 0; index < callbackCount; index += 1) onBarcodeScanned({ data });
  });
}

function waitForCheckInScreen(onNavigate, visitId) {
  return waitFor(() => expect(onNavigate).toHaveBeenCalledWith("CheckIn", { visitId }));
}

it("sends one request for 30 synchronous callbacks", async () => {
  const { onNavigate } = await renderScanner();

  await detectCode("qr-token-1", 30);
  await waitForCheckInScreen(onNavigate, "visit-1");

  expect(server.listRequests("scanQrCode")).toMatchObject([{ body: { qrToken: "qr-token-1" } }]);
});

it("turns the torch on", async () => {
  await renderScanner();

  await pressButton("Turn flashlight on");

  expect((await findCamera()).props.enableTorch).toBe(true);
});

it("closes an open visit that gives no pass and sends the same code again", async () => {
  server.setResponse("scanQrCode", buildGrantedVisit({ noPassReason: "other_location" }));
  server.setResponse("checkOutVisit", buildVisit({ state: "checked_out" }));
  const { onNavigate } = await renderScanner();
  await detectCode("lobby-token");
  await screen.findByText("Your visit at Loading dock doesn’t cover this entrance.");
  server.setResponse("scanQrCode", buildVisit({ id: "visit-2" }));

  await pressButton("Close it and check in again");
  await waitForCheckInScreen(onNavigate, "visit-2");

  expect(server.listRequests("checkOutVisit")).toMatchObject([{ params: { id: "visit-1" } }]);
  expect(server.listRequests("scanQrCode")[1].body).toEqual({ qrToken: "lobby-token" });
});

describe("position", () => {
  it("is sent when the last known one is at hand", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue({
      coords: { latitude: 40, longitude: -74, accuracy: 10 },
    });
    await renderScanner();

    await detectCode("qr-token-1");

    const { body } = await waitForRequest("scanQrCode");
    expect(body.position).toEqual({ lat: 40, lng: -74, accuracyM: 10 });
  });

  it("is not waited for", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockReturnValue(new Promise(() => undefined));
    await renderScanner();

    await detectCode("qr-token-1");

    expect((await waitForRequest("scanQrCode")).body).toEqual({ qrToken: "qr-token-1" });
  });

  it("causes no permission prompt", async () => {
    await renderScanner();

    await detectCode("qr-token-1");
    await waitForRequest("scanQrCode");

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("after an unknown code", () => {
  async function scanUnknownCode() {
    server.setError("scanQrCode", 404, { code: "code_not_recognized" });
    const result = await renderScanner();
    await detectCode("unknown");
    await screen.findByText("Code not recognized");
    server.setResponse("scanQrCode", buildVisit({ id: "visit-1" }));
    return result;
  }

  it("ignores that code while it stays in view", async () => {
    await scanUnknownCode();

    await detectCode("unknown");

    expect(screen.getByText("Code not recognized")).toBeOnTheScreen();
  });

  it("accepts a different code without a press", async () => {
    const { onNavigate } = await scanUnknownCode();

    await detectCode("qr-token-1");

    await waitForCheckInScreen(onNavigate, "visit-1");
  });
});

describe("without a response", () => {
  it("queues nothing, so Try again results in one scan", async () => {
    const { onNavigate } = await renderScanner();
    server.setReachable(false);
    await detectCode("qr-token-1");
    await screen.findByText("No connection — try again");
    server.setReachable(true);

    await pressButton("Try again");
    await detectCode("qr-token-1");
    await waitForCheckInScreen(onNavigate, "visit-1");

    expect(server.listRequests("scanQrCode")).toHaveLength(1);
  });

  it("opens the visit that a timed-out scan created", async () => {
    server.setPending("scanQrCode");
    const { onNavigate, services } = await renderScanner();
    services.apiClient.defaults.timeout = 1500;
    await detectCode("qr-token-1");

    server.setResponse("listVisits", buildPage([buildVisit({ id: "visit-7" })]));

    await waitForCheckInScreen(onNavigate, "visit-7");
  });
});

describe("with the camera permission denied", () => {
  beforeEach(() => {
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted: false });
  });

  it("offers Open Settings", async () => {
    await renderScanner();

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("starts the camera on return from Settings", async () => {
    await renderScanner();
    await screen.findByText("Camera access is off");
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue({ granted: true });

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    await act(async () => handleAppStateChange("active"));

    expect(await findCamera()).toBeDefined();
  });
});
