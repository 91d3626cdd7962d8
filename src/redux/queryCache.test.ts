import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildAccount } from "../../dev/records/account";
import { buildLocation } from "../../dev/records/locations";
import { server } from "../../dev/testing/server";
import { createTestStore, disposeTestStores } from "../../dev/testing/testStore";
import { api } from "../api/generated";

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

/** Loads `location-1` to `location-<resultCount>` in order, then closes the app. */
async function cacheLocations({ resultCount, name }) {
  const { store } = await createTestStore({ account: buildAccount() });
  server.setResponse("getLocation", buildLocation({ id: "any-location", name }));
  for (let number = 1; number <= resultCount; number++) {
    await store.dispatch(api.endpoints.getLocation.initiate({ id: `location-${number}` }));
  }
  await disposeTestStores();
}

it.each(["a", "漢", '"'])(
  "fits in an Android storage entry with results full of %s",
  async (character) => {
    await cacheLocations({ resultCount: 25, name: character.repeat(100_000) });

    const storedJson = await AsyncStorage.getItem("persist:api");

    expect(Buffer.byteLength(storedJson)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
  },
);

it("drops the oldest results first", async () => {
  await cacheLocations({ resultCount: 25, name: "a".repeat(100_000) });

  const { store } = await createTestStore();

  const cachedArgs = api.util.selectCachedArgsForQuery(store.getState(), "getLocation");
  expect(cachedArgs).toContainEqual({ id: "location-25" });
  expect(cachedArgs).not.toContainEqual({ id: "location-1" });
});

it("stores nothing of a dropped result, not even its tags", async () => {
  await cacheLocations({ resultCount: 9, name: "a".repeat(300_000) });

  const storedJson = await AsyncStorage.getItem("persist:api");

  expect(storedJson.includes("location-1")).toBe(false);
});

it("restores at most 200 results", async () => {
  await cacheLocations({ resultCount: 210, name: "Lobby" });

  const { store } = await createTestStore();

  expect(Object.keys(store.getState().api.queries).length).toBe(200);
});
