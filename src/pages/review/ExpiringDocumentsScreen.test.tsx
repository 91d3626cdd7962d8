import { screen } from "@testing-library/react-native";
import { buildExpiringDocument } from "../../../dev/records/approvals";
import { buildPage } from "../../../dev/records/page";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { ExpiringDocumentsScreen } from "./ExpiringDocumentsScreen";

function renderDocuments(documents) {
  server.setResponse("listExpiringDocuments", buildPage(documents));
  return renderScreen(ExpiringDocumentsScreen, { role: "admin" });
}

it("shows the admin a document that expires in 30 days (acceptance check 6)", async () => {
  await renderDocuments([buildExpiringDocument({ daysLeft: 30, expiresOn: "2027-02-10" })]);

  expect(await screen.findByText("30 days · Feb 10")).toBeOnTheScreen();
});

it("says when a renewal awaits review", async () => {
  await renderDocuments([buildExpiringDocument({ hasSubmittedRenewal: true })]);

  expect(await screen.findByText("Renewal to review")).toBeOnTheScreen();
});

it("says when nothing expires", async () => {
  await renderDocuments([]);

  expect(await screen.findByText("Nothing expires soon")).toBeOnTheScreen();
});
