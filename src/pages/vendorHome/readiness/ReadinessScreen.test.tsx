import { screen, waitFor } from "@testing-library/react-native";
import { buildAccessWindow } from "../../../../dev/records/accessWindows";
import { buildPage } from "../../../../dev/records/page";
import { buildReadiness, buildReadinessTotal } from "../../../../dev/records/readiness";
import { buildOwnVendor } from "../../../../dev/records/vendors";
import {
  pickDateTime,
  pressButton,
  pressControl,
  setCurrentTime,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { ReadinessScreen } from "./ReadinessScreen";

const MISSING_ID = { code: "document_missing", ownerType: "employee", documentType: "photo_id" };
const EXPIRED_INSURANCE = {
  code: "document_expired",
  ownerType: "vendor",
  documentType: "general_liability",
};

function renderReadiness(rows = [buildReadiness()], accessWindows = []) {
  server.setResponse("getVendor", buildOwnVendor());
  server.setResponse("listReadinessTotals", buildPage([buildReadinessTotal()]));
  server.setResponse("listReadiness", buildPage(rows));
  server.setResponse("listAccessWindows", buildPage(accessWindows));
  return renderScreen(ReadinessScreen, {
    role: "vendor_admin",
    params: { facilityId: "facility-1" },
  });
}

function waitForRequestedDate(date) {
  return waitFor(() => expect(server.listRequests("listReadiness").at(-1).query.date).toBe(date));
}

it("opens the upload of an employee's missing document", async () => {
  const { onNavigate } = await renderReadiness([buildReadiness({ failures: [MISSING_ID] })]);

  await pressButton("Upload");

  expect(onNavigate).toHaveBeenCalledWith("DocumentUpload", {
    ownerType: "employee",
    ownerId: "employee-1",
    type: "photo_id",
    facilityId: "facility-1",
  });
});

it("offers the fix for a company document once, not per employee", async () => {
  await renderReadiness([
    buildReadiness({ employeeId: "employee-1", failures: [EXPIRED_INSURANCE] }),
    buildReadiness({ employeeId: "employee-2", failures: [EXPIRED_INSURANCE] }),
  ]);

  expect(await screen.findAllByRole("button", { name: "Renew" })).toHaveLength(1);
});

it("filters out the employees who are cleared", async () => {
  await renderReadiness([
    buildReadiness({ employeeName: "Marisol Vega" }),
    buildReadiness({ employeeId: "employee-2", employeeName: "Noah Kim", failures: [MISSING_ID] }),
  ]);

  await pressControl("radio", "Needs attention");

  expect(await screen.findByText("Noah Kim")).toBeOnTheScreen();
  expect(screen.queryByText("Marisol Vega")).not.toBeOnTheScreen();
});

it("steps to the next day in the facility's time zone", async () => {
  setCurrentTime("2027-01-12T03:00:00Z");
  await renderReadiness();

  await pressButton("Next day");

  await waitForRequestedDate("2027-01-12");
});

it("loads a picked date", async () => {
  setCurrentTime("2027-01-11T15:00:00Z");
  await renderReadiness();

  await pickDateTime("Choose a date", new Date(2027, 2, 31, 21));

  await waitForRequestedDate("2027-03-31");
});

it("lists only this facility's access hours that have not ended", async () => {
  await renderReadiness(
    [buildReadiness()],
    [
      buildAccessWindow({ id: "current", locationName: "Lobby" }),
      buildAccessWindow({ id: "ended", locationName: "Roof", toDate: "2020-06-30" }),
      buildAccessWindow({ id: "elsewhere", locationName: "Ward", facilityId: "facility-2" }),
    ],
  );

  await pressButton(/Access hours/);

  expect(await screen.findByText("Lobby · Everyone")).toBeOnTheScreen();
  expect(screen.queryByText(/Roof|Ward/)).not.toBeOnTheScreen();
});
