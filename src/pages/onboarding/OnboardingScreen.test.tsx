import { screen } from "@testing-library/react-native";
import { buildAccount } from "../../../dev/records/account";
import { buildPendingInvitation } from "../../../dev/records/staff";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { OnboardingScreen } from "./OnboardingScreen";

it("asks for a missing name before the choices", async () => {
  await renderScreen(OnboardingScreen, { account: buildAccount({ fullName: null }) });

  await fillField("Your name", " Dana Reyes ");
  await pressButton("Continue");

  expect((await waitForRequest("updateAccount")).body).toEqual({ fullName: "Dana Reyes" });
});

it.each([
  ["CreateFacility", /I manage a building/],
  ["CreateVendor", /I run a company/],
  ["JoinVendor", /Join with a code/],
])("opens %s from its choice", async (screenName, choiceName) => {
  const { onNavigate } = await renderScreen(OnboardingScreen, { account: buildAccount() });

  await pressButton(choiceName);

  expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
});

it("accepts an invitation with one press", async () => {
  const account = buildAccount({ invitations: [buildPendingInvitation({ id: "invitation-7" })] });
  await renderScreen(OnboardingScreen, { account });

  await pressButton("Accept");

  expect((await waitForRequest("acceptInvitation")).params).toEqual({ id: "invitation-7" });
});

it("declines an invitation after a confirmation", async () => {
  const account = buildAccount({ invitations: [buildPendingInvitation({ id: "invitation-7" })] });
  await renderScreen(OnboardingScreen, { account });

  await pressButton("Decline");
  await screen.findByText("Decline this invitation?");
  await pressButton("Decline");

  expect((await waitForRequest("declineInvitation")).params).toEqual({ id: "invitation-7" });
});

it.each(["Sign out", "Delete account"])("offers %s without a membership", async (name) => {
  await renderScreen(OnboardingScreen, { account: buildAccount({ fullName: null }) });

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});
