import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { buildDocument, buildOwnerRequirements } from "../../../dev/records/documents";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { DocumentDetailScreen } from "./DocumentDetailScreen";

jest.mock("expo-sharing");

function renderDocument(values = {}) {
  server.setResponse("getDocument", buildDocument(values));
  server.setResponse("getDocumentRequirements", buildOwnerRequirements());
  return renderScreen(DocumentDetailScreen, {
    role: "vendor_admin",
    params: { documentId: "document-1" },
  });
}

it("shows a facility's reason for rejecting", async () => {
  await renderDocument({ status: "rejected", reason: "The scan is blurry" });

  expect(await screen.findByText("The scan is blurry")).toBeOnTheScreen();
});

it("shares the document with a facility that lacks it", async () => {
  await renderDocument({ status: null });

  await pressButton("Share");
  await pressButton("Share with facility");

  expect((await waitForRequest("shareDocument")).body).toEqual({ facilityId: "facility-1" });
});

it("starts a renewal with the same owner and type", async () => {
  const { onNavigate } = await renderDocument({ status: "approved", type: "auto_liability" });

  await pressButton("Upload renewal");

  expect(onNavigate).toHaveBeenCalledWith("DocumentUpload", {
    ownerType: "vendor",
    ownerId: "vendor-1",
    type: "auto_liability",
  });
});

it("turns the pages in full screen", async () => {
  await renderDocument({ pageCount: 3 });
  await pressButton("View full screen");

  await pressButton("Next page");

  expect(await screen.findByText("Page 2 of 3")).toBeOnTheScreen();
});

it("loads a failed page again", async () => {
  await renderDocument();
  await fireEventAsync(await screen.findByLabelText("General liability, page 1"), "error", {
    nativeEvent: {},
  });

  await pressButton("Try again");

  expect(await screen.findByLabelText("General liability, page 1")).toBeOnTheScreen();
});

it("keeps the pages of a personal document out of the image cache", async () => {
  await renderDocument({ ownerType: "employee", type: "photo_id" });

  expect(await screen.findByLabelText("Photo ID, page 1")).toHaveProp("cachePolicy", "none");
});

it.each(["policy.pdf", "../policy#?.PDF"])("shares the file %s as policy.pdf", async (fileName) => {
  server.setResponse("getDocumentFile");
  await renderDocument({ fileName });

  await pressButton("Save a copy");

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/policy\.pdf$/), {
      mimeType: "application/pdf",
    }),
  );
});
