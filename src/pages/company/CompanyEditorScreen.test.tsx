import { screen } from "@testing-library/react-native";
import { buildOwnVendor } from "../../../dev/records/vendors";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { CompanyEditorScreen } from "./CompanyEditorScreen";

beforeEach(() => server.setResponse("getVendor", buildOwnVendor()));

it("saves a new name with the stored contact email", async () => {
  await renderScreen(CompanyEditorScreen, { role: "vendor_admin" });

  await fillField("Company name", "Brightline Services");
  await pressButton("Save");

  expect((await waitForRequest("updateVendor")).body).toEqual({
    name: "Brightline Services",
    contactEmail: "office@example.com",
  });
});

it("refuses a malformed contact email", async () => {
  await renderScreen(CompanyEditorScreen, { role: "vendor_admin" });

  await fillField("Contact email", "office");
  await pressButton("Save");

  expect(
    await screen.findByText("Enter an email address like name@example.com."),
  ).toBeOnTheScreen();
});
