import { screen } from "@testing-library/react-native";
import { buildAccount } from "../../../dev/records/account";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { CreateVendorScreen } from "./CreateVendorScreen";

it("uses the account's address as the default contact email", async () => {
  await renderScreen(CreateVendorScreen, {
    account: buildAccount({ email: "victor@example.com" }),
  });

  await fillField("Company name", "Apex Elevator");
  await pressButton("Create company");

  expect((await waitForRequest("createVendor")).body).toEqual({
    name: "Apex Elevator",
    contactEmail: "victor@example.com",
  });
});

it("requires the company's name", async () => {
  await renderScreen(CreateVendorScreen, { account: buildAccount() });

  await pressButton("Create company");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});
