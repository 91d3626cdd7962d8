import { screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking } from "react-native";
import { buildLocation } from "../../../dev/records/locations";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { LocationEditorScreen } from "./LocationEditorScreen";

jest.mock("expo-location");

async function fillLocation({ lat = "40.7", radiusM = "150" } = {}) {
  await fillField("Location name", "Lobby");
  await fillField("Latitude", lat);
  await fillField("Longitude", "-74");
  await fillField("Radius in meters", radiusM);
}

it("shows a new location's QR code after saving", async () => {
  server.setResponse("createLocation", buildLocation({ id: "location-9" }));
  const { onNavigate } = await renderScreen(LocationEditorScreen, { role: "admin" });

  await fillLocation();
  await pressButton("Save");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith("LocationQrCode", { locationId: "location-9" }),
  );
});

it("accepts a coordinate typed with a decimal comma", async () => {
  await renderScreen(LocationEditorScreen, { role: "admin" });

  await fillLocation({ lat: "40,7" });
  await pressButton("Save");

  expect((await waitForRequest("createLocation")).body).toEqual({
    name: "Lobby",
    lat: 40.7,
    lng: -74,
    radiusM: 150,
  });
});

it("names the allowed range for a radius that is too small", async () => {
  await renderScreen(LocationEditorScreen, { role: "admin" });

  await fillLocation({ radiusM: "49" });
  await pressButton("Save");

  expect(await screen.findByText("Enter a number from 50 to 2000.")).toBeOnTheScreen();
});

it("starts from the stored values when editing", async () => {
  server.setResponse("getLocation", buildLocation({ radiusM: 300 }));

  await renderScreen(LocationEditorScreen, { role: "admin", params: { locationId: "location-1" } });

  expect(await screen.findByDisplayValue("300")).toBeOnTheScreen();
});

it("fills the coordinates from the device's position", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40.7033, longitude: -74.0107 },
  });
  await renderScreen(LocationEditorScreen, { role: "admin" });

  await pressButton("Use my position");

  expect(await screen.findByDisplayValue("-74.010700")).toBeOnTheScreen();
});

it("offers Settings when the location permission is denied", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await renderScreen(LocationEditorScreen, { role: "admin" });

  await pressButton("Use my position");
  await pressButton("Open Settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

it("says so when the device has no position", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  await renderScreen(LocationEditorScreen, { role: "admin" });

  await pressButton("Use my position");

  expect(await screen.findByText(/^Your position wasn’t found/)).toBeOnTheScreen();
});

it("shows the attribution of the map's tiles", async () => {
  server.setResponse("getMapSettings", {
    tileUrl: "https://tiles.example.com/{z}/{x}/{y}.png",
    tileAttribution: "© Example Maps",
  });

  await renderScreen(LocationEditorScreen, { role: "admin" });

  expect(await screen.findByText("© Example Maps")).toBeOnTheScreen();
});

it("asks before discarding typed text", async () => {
  await renderScreen(LocationEditorScreen, { role: "admin" });
  await fillField("Location name", "Lobby");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("leaves the form when discarding is confirmed", async () => {
  await renderScreen(LocationEditorScreen, { role: "admin" });
  await fillField("Location name", "Lobby");

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});
