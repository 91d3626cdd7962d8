import { expect, it } from "vitest";
import { createFacility } from "../support/fixtures/facilities.js";
import { dependencies } from "../support/testServer.js";

const TILE_URL = "https://tiles.example.com/{z}/{x}/{y}.png";

async function getMapSettings(config) {
  Object.assign(dependencies.config, config);
  const { admin } = await createFacility();
  return (await admin.api.get("/map-settings")).body;
}

it("returns the configured tiles with their attribution", async () => {
  const settings = await getMapSettings({
    MAP_TILE_URL: TILE_URL,
    MAP_TILE_ATTRIBUTION: "© Example",
  });

  expect(settings).toEqual({ tileUrl: TILE_URL, tileAttribution: "© Example" });
});

it("returns null for unset variables", async () => {
  const settings = await getMapSettings({
    MAP_TILE_URL: undefined,
    MAP_TILE_ATTRIBUTION: undefined,
  });

  expect(settings).toEqual({ tileUrl: null, tileAttribution: null });
});
