import { screen, waitFor } from "@testing-library/react-native";
import { buildDocumentReviewContext } from "../../../dev/records/approvals";
import { buildDocument, buildDocumentReview } from "../../../dev/records/documents";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { DocumentReviewScreen } from "./DocumentReviewScreen";

const QUEUE = { position: 1, itemCount: 5, nextItem: { kind: "document", id: "document-2" } };
const BELOW_MINIMUM = {
  document: { eachOccurrenceAmount: 500_000 },
  context: { minimumComparison: { minimumAmount: 1_000_000, isMet: false } },
};

function renderReview({ document, context, ...params } = {}) {
  server.setResponse("getDocument", buildDocument(document));
  server.setResponse("getDocumentReviewContext", buildDocumentReviewContext(context));
  server.setResponse("reviewDocument", buildDocument());
  return renderScreen(DocumentReviewScreen, {
    role: "admin",
    params: { documentId: "document-1", ...params },
  });
}

it("shows the document's position in the queue", async () => {
  await renderReview({ context: { queue: QUEUE } });

  expect(await screen.findByText("Brightline Cleaning · 1 of 5 to review")).toBeOnTheScreen();
});

it("reaches the next item with one press of Approve", async () => {
  const { onNavigate } = await renderReview({ context: { queue: QUEUE } });

  await pressButton("Approve");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith("DocumentReview", {
      documentId: "document-2",
      openedBy: "decision",
    }),
  );
});

it("enables Approve only a moment after a decision has opened the document", async () => {
  await renderReview({ openedBy: "decision" });

  await screen.findByRole("button", { name: "Approve", disabled: true });

  expect(await screen.findByRole("button", { name: "Approve", disabled: false })).toBeOnTheScreen();
});

it("returns to the screen that asked for it after a decision", async () => {
  await renderReview({ context: { queue: QUEUE }, afterDecision: "back" });

  await pressButton("Approve");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

it("rejects with a suggested reason", async () => {
  await renderReview();
  await pressButton("Reject");

  await pressControl("radio", "Too blurry to read");
  await pressButton("Reject document");

  expect(await waitForRequest("reviewDocument")).toMatchObject({
    body: { status: "rejected", reason: "Too blurry to read" },
  });
});

it("does not reject without a reason", async () => {
  await renderReview();
  await pressButton("Reject");

  await pressButton("Reject document");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});

it("keeps the typed reason when saving fails", async () => {
  await renderReview();
  server.setError("reviewDocument", 503, { code: "unavailable" });
  await pressButton("Reject");
  await fillField("Reason", "Wrong company");

  await pressButton("Reject document");
  await screen.findByText(/briefly unavailable/);

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong company");
});

it("compares the amount with the minimum", async () => {
  await renderReview(BELOW_MINIMUM);

  expect(await screen.findByText("Below your minimum of $1,000,000")).toBeOnTheScreen();
});

it("asks for a reason before approving below the minimum", async () => {
  await renderReview(BELOW_MINIMUM);
  await pressButton("Approve");

  await fillField("Reason", "Deliveries only");
  await pressButton("Approve anyway");

  expect(await waitForRequest("reviewDocument")).toMatchObject({
    body: { status: "approved", reason: "Deliveries only" },
  });
});

it.each([
  [0, "No gap in coverage"],
  [3, "3 days without coverage"],
])("describes a gap of %i days", async (gapDayCount, expectedText) => {
  await renderReview({ context: { previousCoverage: { expiresOn: "2027-01-06", gapDayCount } } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("says when approval lifts the lock", async () => {
  await renderReview({ context: { liftsLock: true } });

  expect(await screen.findByText("Approving lifts this vendor’s lockout.")).toBeOnTheScreen();
});

it("says when a submitted document has expired", async () => {
  await renderReview({ document: { reviews: [buildDocumentReview({ validity: "expired" })] } });

  expect(await screen.findByText("This document has expired")).toBeOnTheScreen();
});

it("offers no decision on the admin's own document", async () => {
  await renderReview({ context: { isOwnRecord: true } });
  await screen.findByText(/Another admin has to review it/);

  expect(screen.queryByRole("button", { name: "Approve" })).not.toBeOnTheScreen();
});
