import { screen } from "@testing-library/react-native";
import { buildReviewItem } from "../../../dev/records/approvals";
import { buildPage } from "../../../dev/records/page";
import { pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { ReviewQueueScreen } from "./ReviewQueueScreen";

const ITEMS = [
  buildReviewItem({ id: "document-1", kind: "document" }),
  buildReviewItem({
    id: "vendor-1",
    kind: "vendor",
    documentType: null,
    vendorName: "Apex Elevator",
  }),
  buildReviewItem({
    id: "employee-1",
    kind: "employee",
    documentType: null,
    employeeName: "Lena Park",
  }),
];

it.each([
  [/General liability/, "DocumentReview", { documentId: "document-1" }],
  [/Apex Elevator/, "VendorDetail", { vendorId: "vendor-1" }],
  [/Lena Park/, "EmployeeReview", { employeeId: "employee-1" }],
])("opens %s in %s", async (name, screenName, params) => {
  server.setResponse("listReviewItems", buildPage(ITEMS));
  const { onNavigate } = await renderScreen(ReviewQueueScreen, { role: "admin" });

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(screenName, params);
});

it("says when nothing awaits review", async () => {
  server.setResponse("listReviewItems", buildPage([]));

  await renderScreen(ReviewQueueScreen, { role: "admin" });

  expect(await screen.findByText("You’re all caught up")).toBeOnTheScreen();
});
