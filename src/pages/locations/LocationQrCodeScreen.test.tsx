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

  await waitFor(() =>
    expect(Print.printAsync).toHaveBeenCalledWith({
      html: expect.stringContaining("&#60;b&#62;Dock&#60;/b&#62;"),
    }),
  );
});
