import { act, screen, waitFor } from "@testing-library/react-native";
import * as Print from "expo-print";
import {
  buildEndedRollCall,
  buildRollCall,
  buildRollCallEntry,
} from "../../../dev/records/rollCalls";
import {
  fillField,
  pressButton,
  pressControl,
  setCurrentTime,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { disposeTestStores } from "../../../dev/testing/testStore";
import { setOnline } from "../../redux/connectionSlice";
import { selectJsonRequests } from "../../redux/queue/queueSelectors";
import { RollCallScreen } from "./RollCallScreen";

jest.mock("expo-print");

const safeEntry = buildRollCallEntry({
  id: "entry-2",
  employeeName: "José Ortiz",
  vendorId: "vendor-2",
  vendorName: "Apex Elevator",
  isSafe: true,
  markedAt: "2027-01-11T15:02:00.000Z",
  markedByName: "Omar Haddad",
});
const entries = [safeEntry, buildRollCallEntry({ id: "entry-1", employeeName: "Marisol Vega" })];

function renderRollCall(rollCall = buildRollCall({ entries })) {
  server.setResponse("getRollCall", rollCall);
  return renderScreen(RollCallScreen, { role: "security", params: { rollCallId: rollCall.id } });
}

async function markOffline() {
  const { store } = await renderRollCall();
  await screen.findByText("Marisol Vega");
  await act(async () => store.dispatch(setOnline(false)));
  await pressButton("Mark safe · Marisol Vega");
  return store;
}

describe("list", () => {
  it("groups people by vendor, with each vendor's progress", async () => {
    await renderRollCall();

    expect(await screen.findByRole("heading", { name: "Apex Elevator" })).toBeOnTheScreen();
    expect(screen.getByText("1 of 1 safe")).toBeOnTheScreen();
  });

  it.each(["jose", "apex"])("finds a person by the search %s", async (searchText) => {
    await renderRollCall();

    await fillField("Search by name or vendor", searchText);

    await waitFor(() => expect(screen.queryByText("Marisol Vega")).not.toBeOnTheScreen());
    expect(screen.getByText("José Ortiz")).toBeOnTheScreen();
  });

  it("hides safe people under the filter Unaccounted for", async () => {
    await renderRollCall();

    await pressControl("radio", "Unaccounted for");

    expect(screen.queryByText("José Ortiz")).not.toBeOnTheScreen();
  });

  it("keeps a person who is marked while that filter is on", async () => {
    await renderRollCall();
    await pressControl("radio", "Unaccounted for");

    await pressButton("Mark safe · Marisol Vega");

    expect(screen.getByRole("button", { name: "Safe · Marisol Vega" })).toBeOnTheScreen();
  });

  it("counts people at locations that the reader may not see", async () => {
    await renderRollCall(buildRollCall({ entries, entryCount: 5, safeCount: 2 }));

    expect(await screen.findByText("3 unaccounted for")).toBeOnTheScreen();
    expect(screen.getByText(/^3 people at other locations/)).toBeOnTheScreen();
  });

  it("mounts only the visible rows of 1,000 entries", async () => {
    const manyEntries = Array.from({ length: 1000 }, (_value, index) =>
      buildRollCallEntry({ id: `entry-${index}` }),
    );

    await renderRollCall(buildRollCall({ entries: manyEntries }));

    expect((await screen.findAllByText("Marisol Vega")).length).toBeLessThan(50);
  });
});

describe("marks", () => {
  it("counts a mark made offline and says that it is not sent", async () => {
    await markOffline();

    expect(screen.getByText("Everyone is safe")).toBeOnTheScreen();
    expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
  });

  it("sends a mark made offline on reconnection, with its original time", async () => {
    setCurrentTime("2027-01-11T15:05:00Z");
    const store = await markOffline();
    setCurrentTime("2027-01-11T16:00:00Z");

    await act(async () => store.dispatch(setOnline(true)));

    expect(await waitForRequest("markRollCallEntry")).toMatchObject({
      params: { id: "entry-1" },
      body: { isSafe: true, markedAt: expect.stringMatching(/^2027-01-11T15:/) },
    });
  });

  it("shows a queued mark after a restart", async () => {
    await markOffline();
    await screen.unmountAsync();
    await disposeTestStores();

    await renderRollCall();

    expect(await screen.findByRole("button", { name: "Safe · Marisol Vega" })).toBeOnTheScreen();
  });

  it("keeps showing a sent mark while the refetch is unanswered", async () => {
    server.setResponse("markRollCallEntry", buildRollCallEntry({ isSafe: true }));
    const { store } = await renderRollCall();
    await screen.findByText("Marisol Vega");
    server.setPending("getRollCall");

    await pressButton("Mark safe · Marisol Vega");

    await waitFor(() => expect(selectJsonRequests(store.getState())).toEqual([]));
    expect(screen.getByText("Everyone is safe")).toBeOnTheScreen();
  });

  it("shows another device's later undo instead of its own mark", async () => {
    setCurrentTime("2027-01-11T15:05:00Z");
    await renderRollCall();
    await pressButton("Mark safe · Marisol Vega");

    const undoneEntry = buildRollCallEntry({ markedAt: "2027-01-11T15:30:00.000Z" });
    server.setResponse("getRollCall", buildRollCall({ entries: [undoneEntry] }));

    expect(await screen.findByText("1 unaccounted for")).toBeOnTheScreen();
  });

  it("dates an undo after the stored mark when the device's clock is behind", async () => {
    setCurrentTime("2027-01-11T14:00:00Z");
    await renderRollCall();

    await pressButton("Safe · José Ortiz");
    await pressButton("Mark unaccounted for");

    expect((await waitForRequest("markRollCallEntry")).body).toEqual({
      isSafe: false,
      markedAt: "2027-01-11T15:02:00.001Z",
    });
  });
});

describe("ending", () => {
  it("asks for a confirmation that counts who is unaccounted for", async () => {
    await renderRollCall();

    await pressButton("End roll call");
    await screen.findByText("End with 1 person unaccounted for?");
    await pressButton("End roll call");

    expect((await waitForRequest("endRollCall")).params).toEqual({ id: "roll-call-1" });
  });

  it.each([
    [504, "8 min 24 s"],
    [3900, "1 h 5 min"],
  ])("shows durationSeconds %d as %s", async (durationSeconds, expectedText) => {
    await renderRollCall(buildEndedRollCall({ durationSeconds }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("lists who was unaccounted for first in the record", async () => {
    await renderRollCall(buildEndedRollCall({ entries }));

    const [firstName] = await screen.findAllByText(/^(José Ortiz|Marisol Vega)$/);

    expect(firstName).toHaveTextContent("Marisol Vega");
  });

  it("prints a name that contains HTML as text", async () => {
    await renderRollCall(
      buildEndedRollCall({ entries: [buildRollCallEntry({ employeeName: "<b>Ana" })] }),
    );

    await pressButton("Print");

    expect(Print.printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining("<td>&#60;b&#62;Ana</td>") }),
    );
  });
});
