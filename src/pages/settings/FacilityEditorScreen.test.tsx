import { screen } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { pressButton, pressControl, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { FacilityEditorScreen } from "./FacilityEditorScreen";

it("saves a time zone picked from the server's list", async () => {
  server.setResponse(
    "listTimeZones",
    buildPage([{ id: "Asia/Kolkata", city: "Kolkata", name: "India Standard Time" }]),
  );
  await renderScreen(FacilityEditorScreen, { role: "admin" });

  await pressButton(/^Time zone/);
  await pressControl("radio", /Kolkata/);
  await pressButton("Save");

  expect((await waitForRequest("updateFacility")).body).toEqual({
    name: "Harbor Tower",
    timezone: "Asia/Kolkata",
  });
});

it("names the current zone when the list fails to load", async () => {
  server.setError("listTimeZones", 503, { code: "unavailable" });

  await renderScreen(FacilityEditorScreen, { role: "admin" });

  await screen.findByText(/Other time zones didn’t load/);
  expect(screen.getByText(/Eastern (Standard|Daylight) Time/)).toBeOnTheScreen();
});
