import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";
import { buildAssignment } from "../../../dev/records/bookings";
import { buildDocument } from "../../../dev/records/documents";
import { buildEmployee } from "../../../dev/records/employees";
import { buildPage } from "../../../dev/records/page";
import { buildReadiness } from "../../../dev/records/readiness";
import { buildGrantedVisit } from "../../../dev/records/visits";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { createPickedFile } from "../../../dev/testing/uploads";
import { setOnline } from "../../redux/connectionSlice";
import { enqueueUpload } from "../../redux/queue/queueThunks";
import { EmployeeHomeScreen } from "./EmployeeHomeScreen";

const MISSING_BACKGROUND_CHECK = {
  code: "document_missing",
  ownerType: "employee",
  documentType: "criminal_record",
};

beforeEach(() => {
  server.setResponse("getEmployee", buildEmployee());
  server.setResponse("listReadiness", buildPage([buildReadiness()]));
  server.setResponse("listVisits", buildPage([]));
  server.setResponse("listDocuments", buildPage([]));
  server.setResponse("getExpiryStatus", { locks: [], warnings: [] });
});

const Stack = createNativeStackNavigator();

/** The header shows the portrait only on the first screen of a stack. */
function HomeStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="EmployeeHome" component={EmployeeHomeScreen} />
    </Stack.Navigator>
  );
}

function renderHome() {
  return renderScreen(HomeStack, { role: "employee" });
}

function setSites(...siteValues) {
  server.setResponse("listReadiness", buildPage(siteValues.map(buildReadiness)));
}

it("shows Cleared for today with the hours", async () => {
  await renderHome();

  expect(await screen.findByText("Cleared for today")).toBeOnTheScreen();
  expect(screen.getByText("Harbor Tower · 7:00 AM – 3:00 PM")).toBeOnTheScreen();
});

it("warns that a scan outside the day's hours would alert security", async () => {
  setSites({ canEnterNow: false });

  await renderHome();

  expect(await screen.findByText(/outside these hours right now/)).toBeOnTheScreen();
});

it("does not present an earlier day's readiness as today's", async () => {
  setSites({ date: "2020-03-02" });

  await renderHome();

  expect(await screen.findByText("Last checked Mar 2")).toBeOnTheScreen();
});

it("puts the facility with today's assignment on the main card", async () => {
  setSites({}, { facilityId: "facility-2", assignments: [buildAssignment({ label: "Bay 7" })] });

  await renderHome();

  expect(await screen.findByText("Bay 7")).toBeOnTheScreen();
});

it("opens the upload that another site needs", async () => {
  setSites({}, { facilityId: "facility-2", failures: [MISSING_BACKGROUND_CHECK] });
  const { onNavigate } = await renderHome();
  await screen.findByText("Background check needed");

  await pressButton("Upload");

  expect(onNavigate).toHaveBeenCalledWith("DocumentUpload", {
    ownerType: "employee",
    ownerId: "employee-1",
    type: "criminal_record",
    facilityId: "facility-2",
  });
});

it("offers no upload for a company document", async () => {
  setSites({
    failures: [
      { code: "document_missing", ownerType: "vendor", documentType: "general_liability" },
    ],
  });

  await renderHome();
  await screen.findByText("General liability needed");

  expect(screen.queryByRole("button", { name: "Upload" })).not.toBeOnTheScreen();
});

it("opens the profile from the portrait", async () => {
  const { onNavigate } = await renderHome();

  await pressButton("Your profile");

  expect(onNavigate).toHaveBeenCalledWith("EmployeeProfile", undefined);
});

describe("Check in", () => {
  it("stays available when readiness fails to load", async () => {
    server.setError("listReadiness", 500, { code: "internal_error" });
    const { onNavigate } = await renderHome();
    await screen.findByText("This didn’t load");

    await pressButton("Check in");

    expect(onNavigate).toHaveBeenCalledWith("Scanner", undefined);
  });

  it("shows No connection instead of the scanner while offline", async () => {
    const { onNavigate, store } = await renderHome();
    await screen.findByText("Cleared for today");
    await act(async () => store.dispatch(setOnline(false)));

    await pressButton("Check in");

    expect(screen.getByText("No connection — try again")).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });
});

describe("while on site", () => {
  beforeEach(() => {
    server.setResponse("listVisits", buildPage([buildGrantedVisit({ id: "visit-1" })]));
  });

  it("opens the pass", async () => {
    const { onNavigate } = await renderHome();

    await pressButton("Show pass");

    expect(onNavigate).toHaveBeenCalledWith("CheckIn", { visitId: "visit-1" });
  });

  it("checks out after a confirmation", async () => {
    server.setResponse("checkOutVisit", buildGrantedVisit({ state: "checked_out" }));
    await renderHome();
    await pressButton("Check out");
    await screen.findByText("Check out of Harbor Tower?");

    await pressButton("Check out");

    expect((await waitForRequest("checkOutVisit")).params).toEqual({ id: "visit-1" });
  });
});

it("omits a rejected ID from the credentials once it is replaced", async () => {
  const replacement = buildDocument({ id: "document-2", type: "photo_id", status: "submitted" });
  const rejectedId = buildDocument({ id: "document-1", type: "photo_id", status: "rejected" });
  server.setResponse("listDocuments", buildPage([replacement, rejectedId]));

  await renderHome();

  expect(await screen.findByText("In review")).toBeOnTheScreen();
  expect(screen.queryByText("Rejected")).toBeNull();
});

describe("without a facility", () => {
  beforeEach(() => setSites());

  it("starts with the portrait", async () => {
    server.setResponse("getEmployee", buildEmployee({ portraitId: null }));
    const { onNavigate } = await renderHome();

    await pressButton("Take portrait");

    expect(onNavigate).toHaveBeenCalledWith("PortraitCapture", { employeeId: "employee-1" });
  });

  it("counts a queued photo ID as done", async () => {
    const { store } = await renderHome();
    await screen.findByText("1/3");
    const fields = { ownerType: "employee", type: "photo_id" };

    await store.dispatch(
      enqueueUpload({ kind: "document", ownerId: "employee-1", fields }, createPickedFile()),
    );

    expect(await screen.findByText("2/3")).toBeOnTheScreen();
  });

  it("continues with the photo ID", async () => {
    const { onNavigate } = await renderHome();

    await pressButton("Upload photo ID");

    expect(onNavigate).toHaveBeenCalledWith(
      "DocumentUpload",
      expect.objectContaining({ type: "photo_id" }),
    );
  });
});
