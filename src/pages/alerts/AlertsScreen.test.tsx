import { screen } from "@testing-library/react-native";
import { buildNotification } from "../../../dev/records/notifications";
import { buildPage } from "../../../dev/records/page";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { AlertsScreen } from "./AlertsScreen";

function renderAlerts(notifications, role = "security") {
  server.setResponse("listNotifications", buildPage(notifications));
  server.setResponse("getUnreadCount", { unreadCount: notifications.length });
  return renderScreen(AlertsScreen, { role });
}

it("explains an empty list", async () => {
  await renderAlerts([]);

  expect(await screen.findByText("No alerts yet")).toBeOnTheScreen();
});

it("shows the unread count", async () => {
  await renderAlerts([buildNotification({ id: "first" }), buildNotification({ id: "second" })]);

  expect(await screen.findByText("2 unread")).toBeOnTheScreen();
});

it("marks an alert as read when it is opened", async () => {
  await renderAlerts([buildNotification({ id: "notification-7" })]);

  await pressButton(/Entry request/);

  expect((await waitForRequest("markNotificationRead")).params).toEqual({ id: "notification-7" });
});

it("marks all alerts as read", async () => {
  server.setResponse("markAllNotificationsRead");
  await renderAlerts([buildNotification()]);
  await screen.findByText("1 unread");
  server.setResponse("getUnreadCount", { unreadCount: 0 });

  await pressButton("Mark all as read");

  expect(await screen.findByText("Newest first")).toBeOnTheScreen();
});

it.each([
  ["security", "visit", "VisitDetail", { visitId: "subject-1" }],
  ["employee", "visit", "CheckIn", { visitId: "subject-1" }],
  ["security", "roll_call", "RollCall", { rollCallId: "subject-1" }],
  ["admin", "document", "DocumentReview", { documentId: "subject-1" }],
  ["vendor_admin", "document", "DocumentDetail", { documentId: "subject-1" }],
])("opens a %s's alert about a %s on %s", async (role, subjectType, screenName, params) => {
  const { onNavigate } = await renderAlerts(
    [buildNotification({ subjectType, subjectId: "subject-1" })],
    role,
  );

  await pressButton(/Entry request/);

  expect(onNavigate).toHaveBeenCalledWith(screenName, params);
});
