import { act, screen, waitFor } from "@testing-library/react-native";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import { buildPendingInvitation } from "../../../dev/records/staff";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { enqueueJsonRequest } from "../../redux/queue/queueThunks";
import { refreshAccount } from "../../redux/sessionThunks";
import { AccountScreen } from "./AccountScreen";

async function confirmDeletion() {
  await pressButton("Delete account");
  await pressButton("Delete my account");
}

it("saves a new name", async () => {
  await renderScreen(AccountScreen, { role: "security" });

  await pressButton("Edit name");
  await fillField("Your name", "Dana Cole");
  await pressButton("Save");

  expect((await waitForRequest("updateAccount")).body).toEqual({ fullName: "Dana Cole" });
});

it.each([
  ["Dark", { appearance: "dark" }],
  ["Español", { language: "es" }],
])("stores the preference %s", async (optionName, expectedPreferences) => {
  const { store } = await renderScreen(AccountScreen, { role: "security" });

  await pressControl("radio", optionName);

  expect(store.getState().preferences).toMatchObject(expectedPreferences);
});

it("switches to another membership", async () => {
  const memberships = [buildMembership("admin"), buildMembership("employee")];
  const { store } = await renderScreen(AccountScreen, { account: buildAccount({ memberships }) });

  await pressButton(/Brightline Cleaning/);

  expect(store.getState().session.membershipId).toBe("employee-1");
});

it("switches to the membership of an accepted invitation", async () => {
  const [employee, officer] = [buildMembership("employee"), buildMembership("security")];
  const account = buildAccount({
    memberships: [employee],
    invitations: [buildPendingInvitation()],
  });
  const { store } = await renderScreen(AccountScreen, { account });
  await act(() => store.dispatch(refreshAccount()));
  server.setResponse("acceptInvitation", officer);
  server.setResponse("getAccount", buildAccount({ memberships: [employee, officer] }));

  await pressButton("Accept");

  await waitFor(() => expect(store.getState().session.membershipId).toBe(officer.id));
});

it("opens onboarding to add a membership", async () => {
  const { onNavigate } = await renderScreen(AccountScreen, { role: "security" });

  await pressButton(/Add a workspace/);

  expect(onNavigate).toHaveBeenCalledWith("Onboarding", undefined);
});

it("signs out without a connection", async () => {
  const { store } = await renderScreen(AccountScreen, { role: "security" });
  server.setReachable(false);

  await pressButton("Sign out");
  await screen.findByText("Sign out?");
  await pressButton("Sign out");

  expect(store.getState().session.token).toBeNull();
});

it("ends the session once the account is deleted", async () => {
  server.setResponse("deleteAccount");
  const { store } = await renderScreen(AccountScreen, { role: "employee" });

  await confirmDeletion();

  await waitFor(() => expect(store.getState().session.token).toBeNull());
});

it("empties the upload queue of a deleted account", async () => {
  server.setResponse("deleteAccount");
  server.setPending("updateAccount");
  const { store } = await renderScreen(AccountScreen, { role: "employee" });
  await act(() =>
    store.dispatch(enqueueJsonRequest({ method: "PATCH", url: "/me", body: {}, entityTypes: [] })),
  );

  await confirmDeletion();

  await waitFor(() => expect(store.getState().queue.requests).toEqual([]));
});

it("names the organization that the last admin must hand over", async () => {
  server.setError("deleteAccount", 409, {
    code: "handover_required",
    details: { organizationName: "Harbor Tower" },
  });
  await renderScreen(AccountScreen, { role: "admin" });

  await confirmDeletion();

  expect(await screen.findByText(/You’re the only admin of Harbor Tower/)).toBeOnTheScreen();
});
