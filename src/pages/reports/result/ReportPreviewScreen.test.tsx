import { screen } from "@testing-library/react-native";
import { buildReportResult } from "../../../../dev/records/reports";
import { waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { serializePreviewParams } from "../previewParams";
import { ReportPreviewScreen } from "./ReportPreviewScreen";

function renderPreview(source, resultValues) {
  server.setResponse("runReportPreview", buildReportResult(resultValues));
  return renderScreen(ReportPreviewScreen, {
    role: "admin",
    params: serializePreviewParams(source),
  });
}

it("requests the builder's values and omits the empty ones", async () => {
  await renderPreview({
    name: "",
    period: "weekly",
    fromDate: "",
    vendorIds: [],
    columns: ["hours", "employee"],
  });

  expect((await waitForRequest("runReportPreview")).query).toEqual({
    period: "weekly",
    periodOffset: "0",
    columns: ["hours", "employee"],
  });
});

it("says that nobody is on site in a live report without rows", async () => {
  await renderPreview({ period: "realtime" }, { period: "realtime", items: [] });

  expect(await screen.findByText("Nobody is on site")).toBeOnTheScreen();
});
