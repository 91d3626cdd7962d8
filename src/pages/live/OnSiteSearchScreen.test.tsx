import { screen, waitFor } from "@testing-library/react-native";
import { buildPage } from "../../../dev/records/page";
import { buildOnSiteVisit } from "../../../dev/records/visits";
import { fillField, pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { OnSiteSearchScreen } from "./OnSiteSearchScreen";

function renderSearch(visits = []) {
  server.setResponse("listOnSiteVisits", buildPage(visits));
  return renderScreen(OnSiteSearchScreen, { role: "security" });
}

it("searches the granted visits on the server", async () => {
  await renderSearch();

  await fillField("Search by name", " vega ");

  await waitFor(() =>
    expect(server.listRequests("listOnSiteVisits").at(-1)?.query).toEqual({ search: "vega" }),
  );
});

it("says that a search has no matches", async () => {
  await renderSearch();

  await fillField("Search by name", "Zelda");

  expect(await screen.findByText("No matches")).toBeOnTheScreen();
});

it("opens a visit's detail", async () => {
  const { onNavigate } = await renderSearch([buildOnSiteVisit({ id: "visit-7" })]);

  await pressButton(/Marisol Vega/);

  expect(onNavigate).toHaveBeenCalledWith("VisitDetail", { visitId: "visit-7" });
});
