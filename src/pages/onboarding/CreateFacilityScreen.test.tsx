import { screen, waitFor } from "@testing-library/react-native";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import { buildFacility } from "../../../dev/records/facilities";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { CreateFacilityScreen } from "./CreateFacilityScreen";

it("preselects the device's time zone", async () => {
  await renderScreen(CreateFacilityScreen, { account: buildAccount() });

  await fillField("Facility name", "Harbor Tower");
  await pressButton("Create facility");

  expect((await waitForRequest("createFacility")).body).toEqual({
    name: "Harbor Tower",
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

it("switches to the new facility", async () => {
  const { store } = await renderScreen(CreateFacilityScreen, { role: "admin" });
  const newMembership = buildMembership("admin", { id: "admin-2", organizationId: "facility-2" });
  server.setResponse("createFacility", buildFacility({ id: "facility-2" }));
  server.setResponse(
    "getAccount",
    buildAccount({ memberships: [buildMembership("admin"), newMembership] }),
  );

  await fillField("Facility name", "Eastgate Medical");
  await pressButton("Create facility");

  await waitFor(() => expect(store.getState().session.membershipId).toBe("admin-2"));
});

it("leaves the form when the facility is created but the account fails to refresh", async () => {
  await renderScreen(CreateFacilityScreen, { account: buildAccount() });
  server.setResponse("createFacility", buildFacility());
  server.setError("getAccount", 503, { code: "unavailable" });

  await fillField("Facility name", "Harbor Tower");
  await pressButton("Create facility");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

it("says that there is no connection", async () => {
  await renderScreen(CreateFacilityScreen, { account: buildAccount() });
  server.setReachable(false);

  await fillField("Facility name", "Harbor Tower");
  await pressButton("Create facility");

  expect(await screen.findByText("No connection — try again")).toBeOnTheScreen();
});
