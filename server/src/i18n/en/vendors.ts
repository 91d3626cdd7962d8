import type { NotificationText } from "../NotificationText.js";

export const vendorNotifications = {
  vendor_joined: ({ vendorName }: { vendorName: string }): NotificationText => ({
    title: "New vendor",
    body: `${vendorName} joined with your invite code and is waiting for approval.`,
  }),
};
