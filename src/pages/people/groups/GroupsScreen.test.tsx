import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildGroup } from "../../../../dev/records/employees";
import { buildPage } from "../../../../dev/records/page";
import { fillField, pressButton, waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { GroupsScreen } from "./GroupsScreen";

function renderGroups(groups = [buildGroup({ id: "group-1", name: "Day crew" })]) {
  server.setResponse("listGroups", buildPage(groups));
  return renderScreen(GroupsScreen, { role: "vendor_admin" });
}

it("adds a group", async () => {
  await renderGroups([]);

  await pressButton("Add group");
  await fillField("Group name", "Night crew");
  await pressButton("Save");

  expect((await waitForRequest("createGroup")).body).toEqual({ name: "Night crew" });
});

it("renames a group", async () => {
  await renderGroups();

  await pressButton(/Day crew/);
  await fillField("Group name", "Mornings");
  await pressButton("Save");

  expect(await waitForRequest("updateGroup")).toMatchObject({
    params: { id: "group-1" },
    body: { name: "Mornings" },
  });
});

it("disables a group", async () => {
  await renderGroups();

  await pressButton(/Day crew/);
  await fireEventAsync(await screen.findByLabelText("In use"), "valueChange", false);
  await pressButton("Save");

  expect((await waitForRequest("updateGroup")).body.active).toBe(false);
});
