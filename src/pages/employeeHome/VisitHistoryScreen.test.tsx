import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildVisit } from "../../../dev/records/visits";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { VisitHistoryScreen } from "./VisitHistoryScreen";

function renderHistory(visits, options = { role: "employee" }) {
  server.setResponse("listVisits", buildPage(visits));
  return renderScreen(VisitHistoryScreen, options);
}

it("shows a visit's times in facility time", async () => {
  await renderHistory([
    buildVisit({
      state: "checked_out",
      timezone: "America/Los_Angeles",
      decidedAt: "2027-01-11T15:00:00Z",
      checkOutAt: "2027-01-11T23:30:00Z",
    }),
  ]);

  expect(await screen.findByText(/7:00 AM – 3:30 PM/)).toBeOnTheScreen();
});

it("groups visits by the facility's month", async () => {
  await renderHistory([
    buildVisit({ id: "visit-1", requestedAt: "2027-02-01T04:59:00Z" }),
    buildVisit({ id: "visit-2", requestedAt: "2027-01-11T15:00:00Z" }),
  ]);

  expect(await screen.findByText(/ 2027$/)).toHaveTextContent("January 2027");
});

it("opens the scanner from an employee's empty state", async () => {
  const { onNavigate } = await renderHistory([]);

  await pressButton("Check in");

  expect(onNavigate).toHaveBeenCalledWith("Scanner", undefined);
});

it("requests one employee's visits for a vendor admin", async () => {
  await renderHistory([], { role: "vendor_admin", params: { employeeId: "employee-2" } });

  expect((await waitForRequest("listVisits")).query).toEqual({ employeeId: "employee-2" });
});

it("opens the visit's detail for a vendor admin", async () => {
  const { onNavigate } = await renderHistory([buildVisit()], { role: "vendor_admin" });

  await pressButton(/Marisol Vega/);

  expect(onNavigate).toHaveBeenCalledWith("VisitDetail", { visitId: "visit-1" });
});
