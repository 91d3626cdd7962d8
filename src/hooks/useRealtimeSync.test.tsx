import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { io } from "socket.io-client";
import { buildLocation } from "../../dev/records/locations";
import { renderScreen } from "../../dev/testing/renderScreen";
import { server } from "../../dev/testing/server";
import { useGetLocationQuery } from "../api/generated";
import { useRealtimeSync } from "./useRealtimeSync";

jest.mock("socket.io-client", () => ({
  io: jest.fn(() => ({ on: jest.fn(), off: () => ({ disconnect: jest.fn() }) })),
}));

function LocationScreen() {
  useRealtimeSync();
  const { data, isFetching } = useGetLocationQuery({ id: "location-1" });
  return <Text>{isFetching ? "Fetching" : data?.name}</Text>;
}

/** Shows "Lobby", which the server has since renamed to "Atrium". */
async function renderStaleLocation() {
  server.setResponse("getLocation", buildLocation({ name: "Lobby" }));
  await renderScreen(LocationScreen, { role: "admin" });
  await screen.findByText("Lobby");
  server.setResponse("getLocation", buildLocation({ name: "Atrium" }));
}

function emitSocketEvent(eventName, payload) {
  const socket = io.mock.results.at(-1).value;
  const [, listener] = socket.on.mock.calls.find(([name]) => name === eventName);
  listener(payload);
}

it("refetches once for a burst of 50 events", async () => {
  await renderStaleLocation();

  for (let index = 0; index < 50; index++) {
    emitSocketEvent("entity_changed", { entityType: "location", entityId: `location-${index}` });
  }

  await screen.findByText("Atrium");
  expect(server.listRequests("getLocation")).toHaveLength(2);
});

it("refetches after a reconnection, because events may have been lost", async () => {
  await renderStaleLocation();

  emitSocketEvent("connect");

  expect(await screen.findByText("Atrium")).toBeOnTheScreen();
});
