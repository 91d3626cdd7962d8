import { screen, waitFor } from "@testing-library/react-native";
import { buildAssignment } from "../../../dev/records/bookings";
import { buildLocation } from "../../../dev/records/locations";
import { buildAdminOverview, buildOverview } from "../../../dev/records/overview";
import { buildPage } from "../../../dev/records/page";
import { buildRollCall } from "../../../dev/records/rollCalls";
import { buildOnSiteVisit } from "../../../dev/records/visits";
import { pressButton, pressControl, setCurrentTime } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { LiveScreen } from "./LiveScreen";

function renderLive({ role = "admin", overview = {}, admin = {}, visits = [] } = {}) {
  const adminOverview = role === "admin" ? buildAdminOverview(admin) : undefined;
  server.setResponse("getOverview", buildOverview({ ...overview, admin: adminOverview }));
  server.setResponse("listOnSiteVisits", buildPage(visits));
  return renderScreen(LiveScreen, { role });
}

describe("overview", () => {
  it("shows how many people are on site and from how many vendors", async () => {
    await renderLive({ overview: { onSiteCount: 37, vendorCount: 9 } });

    expect(await screen.findByText("37")).toBeOnTheScreen();
    expect(screen.getByText("on site from 9 vendors")).toBeOnTheScreen();
  });

  it.each([
    ["5 To approve", "ReviewQueue"],
    ["3 Expiring", "ExpiringDocuments"],
    ["1 Alarm today", "RecentAlarms"],
    ["Desk · 2 waiting", "Desk"],
    ["Search", "OnSiteSearch"],
    ["Alerts", "Alerts"],
  ])("opens %s as %s", async (buttonName, screenName) => {
    const { onNavigate } = await renderLive({
      overview: { alarmCount: 1, waitingCount: 2 },
      admin: { pendingCount: 5, expiringCount: 3 },
    });

    await pressButton(buttonName);

    expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
  });

  it("shows security no paperwork figures", async () => {
    await renderLive({ role: "security" });
    await screen.findByText("Nobody is on site");

    expect(screen.queryByText("To approve")).not.toBeOnTheScreen();
  });

  it("opens a remaining step of the first-run checklist", async () => {
    const setup = {
      hasLocation: true,
      hasVendor: false,
      hasSecurityOfficer: false,
      hasAccessWindow: false,
    };
    const { onNavigate } = await renderLive({ admin: { setup } });

    await pressButton(/Invite a vendor/);

    expect(onNavigate).toHaveBeenCalledWith("InviteVendor", undefined);
  });

  it("offers Try again when only the overview fails", async () => {
    server.setError("getOverview", 500, { code: "internal_error" });
    server.setResponse("listOnSiteVisits", buildPage([]));

    await renderScreen(LiveScreen, { role: "admin" });

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});

describe("board", () => {
  it.each([
    ["9:41 AM", { decidedAt: "2027-01-11T14:41:00Z" }],
    ["Brightline Cleaning · Lobby", { locationName: "Lobby" }],
    ["Freight B", { assignments: [buildAssignment({ kind: "elevator", label: "Freight B" })] }],
    ["On site 15 hours", { isOverdue: true, decidedAt: "2027-01-10T23:30:00Z" }],
    ["Company suspended", { flag: "vendor_suspended" }],
    ["Manual check-out", { isAutoCheckOutEnabled: false }],
  ])("shows %s on a visit", async (expectedText, values) => {
    setCurrentTime("2027-01-11T15:00:00Z");

    await renderLive({ role: "security", visits: [buildOnSiteVisit(values)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens a visit's detail", async () => {
    const { onNavigate } = await renderLive({ visits: [buildOnSiteVisit({ id: "visit-7" })] });

    await pressButton(/Marisol Vega/);

    expect(onNavigate).toHaveBeenCalledWith("VisitDetail", { visitId: "visit-7" });
  });

  it("mounts only the visible rows of 1,000 visits", async () => {
    const visits = Array.from({ length: 1000 }, (_value, index) =>
      buildOnSiteVisit({ id: `visit-${index}` }),
    );

    await renderLive({ visits });

    expect((await screen.findAllByText("Marisol Vega")).length).toBeLessThan(50);
  });

  it.each(["listOnSiteVisits", "getOverview"])(
    "narrows %s to the chosen location",
    async (operationId) => {
      server.setResponse(
        "listLocations",
        buildPage([buildLocation(), buildLocation({ id: "location-2", name: "Lobby" })]),
      );
      await renderLive();

      await pressButton("All locations");
      await pressControl("radio", "Lobby");

      await waitFor(() =>
        expect(server.listRequests(operationId).at(-1).query.locationId).toBe("location-2"),
      );
    },
  );

  it("opens the only location's QR code from the empty state", async () => {
    server.setResponse("listLocations", buildPage([buildLocation({ id: "location-7" })]));
    const { onNavigate } = await renderLive();

    await pressButton("Print QR code");

    expect(onNavigate).toHaveBeenCalledWith("LocationQrCode", { locationId: "location-7" });
  });
});

describe("roll call", () => {
  it.each(["admin", "security"])("is started by %s after a confirmation", async (role) => {
    server.setResponse("startRollCall", buildRollCall({ id: "roll-call-7" }));
    const { onNavigate } = await renderLive({ role });

    await pressButton("Roll call");
    await pressButton("Start roll call");

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith("RollCall", { rollCallId: "roll-call-7" }),
    );
  });

  it.each([/Roll call in progress/, "Roll call"])(
    "opens from %s while it is running",
    async (buttonName) => {
      server.setResponse("listRollCalls", buildPage([buildRollCall({ id: "roll-call-7" })]));
      const { onNavigate } = await renderLive();
      await screen.findByText("Roll call in progress");

      await pressButton(buttonName);

      expect(onNavigate).toHaveBeenCalledWith("RollCall", { rollCallId: "roll-call-7" });
    },
  );

  it("opens the past roll calls", async () => {
    const { onNavigate } = await renderLive();

    await pressButton("Roll call");
    await pressButton("See past roll calls");

    expect(onNavigate).toHaveBeenCalledWith("RollCallHistory", undefined);
  });
});
