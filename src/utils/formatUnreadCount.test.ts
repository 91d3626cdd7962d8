import { formatUnreadCount } from "./formatUnreadCount";

it.each([
  [1, "1 unread"],
  [100, "99+ unread"],
])("formats %i as %s", (unreadCount, expectedText) => {
  expect(formatUnreadCount(unreadCount)).toBe(expectedText);
});
