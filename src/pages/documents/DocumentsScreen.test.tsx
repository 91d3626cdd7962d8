import { act, screen, waitFor } from "@testing-library/react-native";
import {
  buildDocument,
  buildFacilityRequirements,
  buildOwnerRequirements,
  buildRequirement,
} from "../../../dev/records/documents";
import { buildEmployee } from "../../../dev/records/employees";
import { buildPage } from "../../../dev/records/page";
import {
  pressButton,
  pressControl,
  setCurrentTime,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { enqueueCertificate } from "../../../dev/testing/uploads";
import { setOnline } from "../../redux/connectionSlice";
import { DocumentsScreen } from "./DocumentsScreen";

function renderDocuments({ documents = [], requirement = {}, role = "vendor_admin" } = {}) {
  const facility = buildFacilityRequirements({ requirements: [buildRequirement(requirement)] });
  server.setResponse("getDocumentRequirements", buildOwnerRequirements({ facilities: [facility] }));
  server.setResponse("listDocuments", buildPage(documents));
  return renderScreen(DocumentsScreen, { role });
}

async function renderRefusedUpload() {
  server.setError("uploadDocument", 415, { code: "pdf_password_protected" });
  const result = await renderDocuments();
  await act(() => enqueueCertificate(result.store));
  await screen.findByText("Choose another file");
  return result;
}

it("shows the days left of an approved document that ends soon", async () => {
  setCurrentTime("2027-01-11T15:00:00Z");

  await renderDocuments({
    documents: [buildDocument({ status: "approved", expiresOn: "2027-01-18" })],
  });

  expect(await screen.findByText("7 days left")).toBeOnTheScreen();
});

it("lists employees' documents under their names", async () => {
  await renderDocuments();
  await screen.findByText("No documents yet");
  server.setResponse("listDocuments", buildPage([buildDocument({ ownerName: "Noah Kim" })]));

  await pressControl("radio", "Employees");

  expect(await screen.findByText("Noah Kim")).toBeOnTheScreen();
});

it("opens the upload form for a missing requirement", async () => {
  const { onNavigate } = await renderDocuments({
    requirement: { type: "auto_liability", status: "missing" },
  });

  await pressButton("Upload");

  expect(onNavigate).toHaveBeenCalledWith("DocumentUpload", {
    ownerType: "vendor",
    ownerId: "vendor-1",
    type: "auto_liability",
    facilityId: "facility-1",
  });
});

it("shares an existing document to meet a requirement", async () => {
  await renderDocuments({ requirement: { shareableDocumentId: "document-7" } });

  await pressButton("Share");
  await pressButton("Share with facility");

  expect(await waitForRequest("shareDocument")).toMatchObject({
    params: { id: "document-7" },
    body: { facilityId: "facility-1" },
  });
});

it("offers an employee without a portrait to add one", async () => {
  server.setResponse("getEmployee", buildEmployee({ portraitId: null }));
  const { onNavigate } = await renderDocuments({ role: "employee" });

  await pressButton(/Add your portrait/);

  expect(onNavigate).toHaveBeenCalledWith("PortraitCapture", { employeeId: "employee-1" });
});

it("says that an upload waits for a connection", async () => {
  const { store } = await renderDocuments();
  await act(async () => store.dispatch(setOnline(false)));

  await act(() => enqueueCertificate(store));

  expect(await screen.findByText("Saved · uploads when you’re back online")).toBeOnTheScreen();
});

it("stops asking for a first document once one is queued", async () => {
  const { store } = await renderDocuments();
  await screen.findByText("No documents yet");
  await act(async () => store.dispatch(setOnline(false)));

  await act(() => enqueueCertificate(store));

  expect(screen.queryByText("No documents yet")).not.toBeOnTheScreen();
});

it("lists a document once its upload has finished", async () => {
  const { store } = await renderDocuments();
  await screen.findByText("No documents yet");
  server.setResponse("uploadDocument", buildDocument());
  server.setResponse("listDocuments", buildPage([buildDocument({ status: "submitted" })]));

  await act(() => enqueueCertificate(store));

  expect(await screen.findByText("In review")).toBeOnTheScreen();
});

it("shows why an upload was refused, in its row and in a toast", async () => {
  await renderRefusedUpload();

  expect(screen.getAllByText(/This PDF needs a password/)).toHaveLength(2);
});

it("removes a refused upload", async () => {
  await renderRefusedUpload();

  await pressButton("Remove");

  await waitFor(() => expect(screen.queryByText("Uploads")).not.toBeOnTheScreen());
});

it("reopens the form to choose another file", async () => {
  const { onNavigate } = await renderRefusedUpload();

  await pressButton("Choose another file");

  expect(onNavigate).toHaveBeenCalledWith("DocumentUpload", {
    ownerType: "vendor",
    ownerId: "vendor-1",
    refusedUploadId: expect.any(String),
  });
});
