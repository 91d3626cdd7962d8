import type { NotificationText } from "../NotificationText.js";

interface EvacuationParams {
  facilityName: string;
}

export const rollCallNotifications = {
  evacuation: ({ facilityName }: EvacuationParams): NotificationText => ({
    title: `Evacuation at ${facilityName}`,
    body: "Leave the building now. Once you’re outside, open Gatewell and tap I’m safe.",
  }),
  roll_call_started: ({ facilityName }: EvacuationParams): NotificationText => ({
    title: "Roll call started",
    body: `${facilityName} is being evacuated. Help mark people safe.`,
  }),
};
