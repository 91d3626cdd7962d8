import { pressButton, waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { ExportButton } from "./ExportButton";

jest.mock("expo-print");

async function openMenu(locationId) {
  await renderScreen(() => <ExportButton locationId={locationId} />, { role: "admin" });
  await pressButton("Export");
}

it("prints the people on site at the board's location", async () => {
  server.setResponse("printReportPreview", "<h1>On site now</h1>");
  await openMenu("location-1");

  await pressButton(/The full list on paper/);

  expect((await waitForRequest("printReportPreview")).query).toMatchObject({
    period: "realtime",
    locationIds: "location-1",
  });
});

it("emails the signed-in admin by default", async () => {
  server.setResponse("emailReportPreview");
  await openMenu();
  await pressButton(/^Email/);

  await pressButton("Send");

  expect((await waitForRequest("emailReportPreview")).body).toEqual({
    recipients: ["dana@example.com"],
  });
});
