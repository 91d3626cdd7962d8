import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildFacility } from "../../../dev/records/facilities";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { DocumentRulesScreen } from "./DocumentRulesScreen";

function renderRules() {
  server.setResponse("getFacility", buildFacility({ minimumLiabilityAmount: 1_000_000 }));
  return renderScreen(DocumentRulesScreen, { role: "admin" });
}

async function saveRules() {
  await pressButton("Save");
  return (await waitForRequest("updateFacility")).body;
}

it.each([
  ["2,000,000", 2_000_000],
  ["$2000000", 2_000_000],
  ["", null],
])("saves the minimum typed as %j", async (text, expectedAmount) => {
  await renderRules();

  await fillField("Minimum liability", text);

  expect(await saveRules()).toMatchObject({ minimumLiabilityAmount: expectedAmount });
});

it("adds a required document type", async () => {
  await renderRules();

  await pressControl("checkbox", "Background check");

  expect(await saveRules()).toMatchObject({
    requiredEmployeeDocumentTypes: ["photo_id", "criminal_record"],
  });
});

it("turns lockout on", async () => {
  await renderRules();

  await fireEventAsync(await screen.findByLabelText("Lock out the vendor"), "valueChange", true);

  expect(await saveRules()).toMatchObject({ lockoutOnExpiry: true });
});

it("names the allowed range of the warning days", async () => {
  await renderRules();

  await fillField("Days of notice", "0");
  await pressButton("Save");

  expect(await screen.findByText("Enter a number from 1 to 365.")).toBeOnTheScreen();
});
