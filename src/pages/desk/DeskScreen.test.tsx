import { screen, waitFor } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { Dimensions } from "react-native";
import { buildBooking } from "../../../dev/records/bookings";
import { buildPage } from "../../../dev/records/page";
import { buildRollCall } from "../../../dev/records/rollCalls";
import { pressButton } from "../../../dev/testing/interactions";
import {
  ANDRE_ALARM,
  findCard,
  MARISOL_REQUEST,
  renderDesk,
  TOM_REQUEST,
} from "../../../dev/testing/renderDesk";
import { server } from "../../../dev/testing/server";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("../../../assets/sounds/request.wav", () => "request.wav");
jest.mock("../../../assets/sounds/alarm.wav", () => "alarm.wav");

it("explains an empty queue", async () => {
  await renderDesk([]);

  expect(screen.getByText("Nobody is waiting")).toBeOnTheScreen();
});

it("opens the request that has waited longest", async () => {
  await renderDesk([TOM_REQUEST, MARISOL_REQUEST]);

  expect(await findCard("Marisol Vega")).toBeOnTheScreen();
});

it("opens the visit that the route names", async () => {
  await renderDesk([TOM_REQUEST, MARISOL_REQUEST], { params: { visitId: TOM_REQUEST.id } });

  expect(await findCard("Tom Becker")).toBeOnTheScreen();
});

it("opens a visit whose row is pressed", async () => {
  await renderDesk([ANDRE_ALARM, MARISOL_REQUEST]);

  await pressButton(/Andre Cole/);

  expect(await findCard("Andre Cole")).toBeOnTheScreen();
});

it("keeps the open card when someone else arrives", async () => {
  const { setVisits } = await renderDesk([ANDRE_ALARM]);

  await setVisits([TOM_REQUEST, ANDRE_ALARM]);

  await screen.findByRole("button", { name: /Tom Becker/ });
  expect(await findCard("Andre Cole")).toBeOnTheScreen();
});

it("follows an alarm to the request that supersedes it", async () => {
  const successor = { ...ANDRE_ALARM, id: "visit-4", state: "requested", failures: [] };
  const { setVisits } = await renderDesk([ANDRE_ALARM]);

  await setVisits([successor, MARISOL_REQUEST]);

  await screen.findByRole("button", { name: "Grant" });
  expect(await findCard("Andre Cole")).toBeOnTheScreen();
});

it("lists the next bookings", async () => {
  server.setResponse("listBookings", buildPage([buildBooking({ vendorName: "Northwind HVAC" })]));

  await renderDesk([]);

  expect(await screen.findByText("Northwind HVAC")).toBeOnTheScreen();
});

it("finds an arrival by polling when no event comes", async () => {
  await renderDesk([]);

  server.setResponse("listVisits", buildPage([MARISOL_REQUEST]));

  expect(await findCard("Marisol Vega")).toBeOnTheScreen();
});

it("keeps the card under an Offline badge when the server is unreachable", async () => {
  const { setVisits } = await renderDesk([MARISOL_REQUEST]);
  server.setReachable(false);

  await setVisits([]);

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(await findCard("Marisol Vega")).toBeOnTheScreen();
});

it("shows a running roll call", async () => {
  server.setResponse("listRollCalls", buildPage([buildRollCall()]));

  await renderDesk([]);

  expect(await screen.findByText("Roll call in progress")).toBeOnTheScreen();
});

it("keeps the screen awake", async () => {
  await renderDesk([]);

  expect(useKeepAwake).toHaveBeenCalled();
});

it.each([
  ["request.wav", TOM_REQUEST],
  ["alarm.wav", ANDRE_ALARM],
])("plays %s for that kind of arrival, and nothing for the first load", async (sound, visit) => {
  const playSound = jest.fn();
  useAudioPlayer.mockImplementation((source) => ({
    play: () => playSound(source),
    seekTo: jest.fn(),
  }));
  const { setVisits } = await renderDesk([MARISOL_REQUEST]);

  await setVisits([visit, MARISOL_REQUEST]);

  await waitFor(() => expect(playSound.mock.calls).toEqual([[sound]]));
});

describe("on a tablet", () => {
  const phoneWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it("keeps the open request's row beside its pane", async () => {
    await renderDesk([MARISOL_REQUEST]);

    expect(await screen.findByRole("button", { name: /Marisol Vega/ })).toBeOnTheScreen();
    expect(screen.getByText("Is this the person at the desk?")).toBeOnTheScreen();
  });
});
