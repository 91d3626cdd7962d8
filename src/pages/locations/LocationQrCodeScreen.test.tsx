import { screen, waitFor } from "@testing-library/react-native";
import * as Print from "expo-print";
import QRCode from "react-native-qrcode-svg";
import { buildLocation } from "../../../dev/records/locations";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { LocationQrCodeScreen } from "./LocationQrCodeScreen";

jest.mock("expo-print");

function renderQrCode(location) {
  server.setResponse("getLocation", location);
  return renderScreen(LocationQrCodeScreen, { role: "admin", params: { locationId: location.id } });
}

it("draws the new token after the code is replaced", async () => {
  await renderQrCode(buildLocation({ qrToken: "old-token" }));
  await pressButton("Replace this code");
  server.setResponse("regenerateQrToken", buildLocation({ qrToken: "new-token" }));
  server.setResponse("getLocation", buildLocation({ qrToken: "new-token" }));

  await pressButton("Replace code");

  await waitFor(() => expect(screen.UNSAFE_getByType(QRCode).props.value).toBe("new-token"));
});

it("prints a location name that contains HTML as text", async () => {
  await renderQrCode(buildLocation({ name: "<b>Dock</b>" }));

  await pressButton("Print poster");

  await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
  expect(Print.printAsync.mock.lastCall[0].html).toContain("&#60;b&#62;Dock&#60;/b&#62;");
});

it("passes the page margins that iOS needs", async () => {
  await renderQrCode(buildLocation());

  await pressButton("Print poster");

  await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
  expect(Print.printAsync.mock.lastCall[0].margins).toEqual({
    top: 40,
    right: 40,
    bottom: 40,
    left: 40,
  });
});
