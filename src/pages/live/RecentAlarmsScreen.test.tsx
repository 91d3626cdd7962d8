import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildAlarmVisit } from "../../../dev/records/visits";
import { waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { RecentAlarmsScreen } from "./RecentAlarmsScreen";

it("requests the visits with failures, whatever their state", async () => {
  await renderScreen(RecentAlarmsScreen, { role: "admin" });

  expect((await waitForRequest("listVisits")).query).toEqual({ hasFailures: "true" });
});

it("names the failed check of an alarm", async () => {
  server.setResponse("listVisits", buildPage([buildAlarmVisit()]));

  await renderScreen(RecentAlarmsScreen, { role: "admin" });

  expect(await screen.findByText("Outside access hours")).toBeOnTheScreen();
});

it("says when there is no alarm", async () => {
  server.setResponse("listVisits", buildPage([]));

  await renderScreen(RecentAlarmsScreen, { role: "admin" });

  expect(await screen.findByText("No alarms")).toBeOnTheScreen();
});
