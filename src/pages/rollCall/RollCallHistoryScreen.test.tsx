import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildEndedRollCall } from "../../../dev/records/rollCalls";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { RollCallHistoryScreen } from "./RollCallHistoryScreen";

function renderHistory(rollCalls) {
  server.setResponse("listRollCalls", buildPage(rollCalls));
  return renderScreen(RollCallHistoryScreen, { role: "admin" });
}

it("explains an empty list", async () => {
  await renderHistory([]);

  expect(await screen.findByText("No roll calls yet")).toBeOnTheScreen();
});

it.each([
  [{ entryCount: 6, safeCount: 4 }, "2 unaccounted for"],
  [{ entryCount: 6, safeCount: 6 }, "Everyone is safe"],
  [{ entryCount: 0, safeCount: 0 }, "Nobody was on site"],
])("describes %o as %s", async (counts, expectedText) => {
  await renderHistory([buildEndedRollCall(counts)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("opens a record", async () => {
  const { onNavigate } = await renderHistory([buildEndedRollCall({ id: "roll-call-7" })]);

  await pressButton(/Jan 11, 2027/);

  expect(onNavigate).toHaveBeenCalledWith("RollCall", { rollCallId: "roll-call-7" });
});
