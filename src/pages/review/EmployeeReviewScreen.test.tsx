import { screen } from "@testing-library/react-native";
import { buildEmployeeReviewContext } from "../../../dev/records/approvals";
import { buildEmployee } from "../../../dev/records/employees";
import { buildPage } from "../../../dev/records/page";
import { fillField, pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { EmployeeReviewScreen } from "./EmployeeReviewScreen";

function renderReview({ employee, context } = {}) {
  server.setResponse("getEmployee", buildEmployee({ status: "pending", ...employee }));
  server.setResponse("getEmployeeReviewContext", buildEmployeeReviewContext(context));
  server.setResponse("listDocuments", buildPage([]));
  server.setResponse("reviewEmployee", buildEmployee());
  return renderScreen(EmployeeReviewScreen, {
    role: "admin",
    params: { employeeId: "employee-1" },
  });
}

it("names the portrait on screen in the approval", async () => {
  await renderReview({ employee: { portraitId: "portrait-7" } });

  await pressButton("Approve");

  expect(await waitForRequest("reviewEmployee")).toMatchObject({
    body: { status: "approved", portraitId: "portrait-7" },
  });
});

it("says when the portrait changed during the review", async () => {
  await renderReview();
  server.setError("reviewEmployee", 409, { code: "portrait_changed" });

  await pressButton("Approve");

  expect(await screen.findByText(/The portrait has just changed/)).toBeOnTheScreen();
});

it("rejects with a reason", async () => {
  await renderReview();
  await pressButton("Reject");

  await fillField("Reason", "Wearing sunglasses");
  await pressButton("Reject employee");

  expect(await waitForRequest("reviewEmployee")).toMatchObject({
    body: { status: "rejected", reason: "Wearing sunglasses" },
  });
});

it("shows an earlier rejection", async () => {
  const lastRejection = {
    reason: "Unclear portrait",
    reviewerName: "Dana Reyes",
    rejectedAt: "2027-01-06T15:00:00Z",
  };

  await renderReview({ context: { lastRejection } });

  expect(await screen.findByText("Unclear portrait · Dana Reyes")).toBeOnTheScreen();
});

it("lists a required document that is missing", async () => {
  await renderReview({
    context: { documentFailures: [{ code: "document_missing", documentType: "criminal_record" }] },
  });

  expect(await screen.findByText("Background check")).toBeOnTheScreen();
});

it("offers no approval without a portrait", async () => {
  await renderReview({ employee: { portraitId: null } });
  await screen.findByText("They need a portrait before you can approve them.");

  expect(screen.queryByRole("button", { name: "Approve" })).not.toBeOnTheScreen();
});

it("opens one-time access for an approved employee", async () => {
  const { onNavigate } = await renderReview({ employee: { status: "approved" } });

  await pressButton(/Allow one-time access/);

  expect(onNavigate).toHaveBeenCalledWith("AccessOverrideEditor", { employeeId: "employee-1" });
});
