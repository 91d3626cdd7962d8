import { act, screen } from "@testing-library/react-native";
import { api } from "../../src/api/generated";
import { DeskScreen } from "../../src/pages/desk/DeskScreen";
import { buildPage } from "../records/page";
import { buildAlarmVisit, buildVisit } from "../records/visits";
import { renderScreen } from "./renderScreen";
import { server } from "./server";

export const MARISOL_REQUEST = buildVisit({ id: "visit-1", employeeName: "Marisol Vega" });
export const TOM_REQUEST = buildVisit({
  id: "visit-2",
  employeeId: "employee-2",
  employeeName: "Tom Becker",
});
export const ANDRE_ALARM = buildAlarmVisit({
  id: "visit-3",
  employeeId: "employee-3",
  employeeName: "Andre Cole",
});

/** `visits` are newest first. `setVisits` replaces them, as a realtime event would. */
export async function renderDesk(visits, options = {}) {
  server.setResponse("listVisits", buildPage(visits));
  const { store, onNavigate } = await renderScreen(DeskScreen, { role: "security", ...options });
  await screen.findByText(visits.length > 0 ? "Deny" : "Nobody is waiting");

  async function setVisits(nextVisits) {
    server.setResponse("listVisits", buildPage(nextVisits));
    await act(async () => void store.dispatch(api.util.invalidateTags(["visit"])));
  }
  return { onNavigate, setVisits };
}

export function findCard(employeeName) {
  return screen.findByRole("heading", { name: employeeName });
}
