import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildOwnRollCallEntry } from "../../../dev/records/rollCalls";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { EvacuationNotices } from "./EvacuationNotices";

function renderNotices(entry) {
  server.setResponse("listOwnRollCallEntries", buildPage([entry]));
  return renderScreen(EvacuationNotices, { role: "employee" });
}

it("confirms the employee's mark once the server has it", async () => {
  server.setResponse("markRollCallEntry", buildOwnRollCallEntry({ isSafe: true }));
  await renderNotices(buildOwnRollCallEntry());

  await pressButton("I’m safe");

  expect(await screen.findByText("You’re marked safe")).toBeOnTheScreen();
});

it("says that the mark is not sent while the server is unreachable", async () => {
  await renderNotices(buildOwnRollCallEntry());
  await screen.findByText("Evacuate now");
  server.setReachable(false);

  await pressButton("I’m safe");

  expect(await screen.findByText(/^Not sent yet/)).toBeOnTheScreen();
});

it("shows a mark that staff made", async () => {
  await renderNotices(buildOwnRollCallEntry({ isSafe: true }));

  expect(await screen.findByText("You’re marked safe")).toBeOnTheScreen();
});
