import { screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { buildAccount, buildMembership } from "../../../dev/records/account";
import {
  buildDocument,
  buildFacilityRequirements,
  buildOwnerRequirements,
  buildRequirement,
} from "../../../dev/records/documents";
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { createTestStore, disposeTestStores } from "../../../dev/testing/testStore";
import {
  createPickedFile,
  enqueueCertificate,
  parseUpload,
  stubFilePicker,
  stubImageEncoder,
} from "../../../dev/testing/uploads";
import { selectUploads } from "../../redux/queue/queueSelectors";
import { pickPhoto } from "../../services/photoPicker";
import { DocumentUploadScreen } from "./DocumentUploadScreen";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const HARBOR = buildFacilityRequirements();
const WESTGATE = buildFacilityRequirements({
  facilityId: "facility-2",
  facilityName: "Westgate Mall",
  requirements: [],
});

function renderForm({ facilities = [HARBOR], ...params } = {}) {
  server.setResponse("getDocumentRequirements", buildOwnerRequirements({ facilities }));
  return renderScreen(DocumentUploadScreen, {
    role: "vendor_admin",
    params: { ownerType: "vendor", ownerId: "vendor-1", ...params },
  });
}

async function fillCertificate(expiryDate = new Date("2099-12-31T12:00")) {
  stubFilePicker();
  await pressButton("Choose file");
  await pickDateTime("Expires", expiryDate);
}

async function submitForm() {
  await pressButton("Upload");
  return parseUpload(await waitForRequest("uploadDocument"));
}

/** Leaves the state that Android leaves when it kills the app while the camera is open. */
async function interruptCamera(requesterKey) {
  stubImageEncoder();
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: null });
  await pickPhoto("camera", requesterKey);
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    assets: [createPickedFile({ mimeType: "image/jpeg" })],
  });
}

it("sends March 31 picked at 21:00 as 2027-03-31", async () => {
  await renderForm();

  await fillCertificate(new Date("2027-03-31T21:00:00-04:00"));

  expect(screen.getByText("Mar 31, 2027")).toBeOnTheScreen();
  expect((await submitForm()).expiresOn).toBe("2027-03-31");
});

it("sends a typed amount in whole dollars", async () => {
  await renderForm();
  await fillCertificate();

  await fillField("Each-occurrence amount", "$2,000,000.00");

  expect((await submitForm()).eachOccurrenceAmount).toBe("2000000");
});

it("names a facility's minimum that the amount does not reach", async () => {
  await renderForm({ facilities: [{ ...HARBOR, minimumLiabilityAmount: 2_000_000 }] });

  await fillField("Each-occurrence amount", "1M");

  expect(screen.getByText("Harbor Tower asks for at least $2,000,000.")).toBeOnTheScreen();
});

it("marks the missing file and expiry date of a liability certificate", async () => {
  await renderForm();

  await pressButton("Upload");

  expect(await screen.findByText("Take a photo or choose a file.")).toBeOnTheScreen();
  expect(screen.getByText("This is required.")).toBeOnTheScreen();
});

it("refuses an expiry date on the start date", async () => {
  await renderForm();
  await fillCertificate(new Date("2099-06-01T12:00"));
  await pickDateTime("Coverage starts", new Date("2099-06-01T12:00"));

  await pressButton("Upload");

  expect(await screen.findByText("Pick a date after the start or issue date.")).toBeOnTheScreen();
});

it("says that a document with a past expiry date has expired", async () => {
  await renderForm();

  await fillCertificate(new Date("2020-01-31T12:00"));

  expect(screen.getByText("Already expired")).toBeOnTheScreen();
});

it("preselects only the facilities that require the type", async () => {
  await renderForm({ facilities: [HARBOR, WESTGATE] });

  await fillCertificate();

  expect((await submitForm()).facilityIds).toBe("facility-1");
});

it("sends the document to a further facility that is chosen", async () => {
  await renderForm({ facilities: [HARBOR, WESTGATE] });
  await fillCertificate();

  await pressButton("Send to: Harbor Tower");
  await pressControl("checkbox", "Westgate Mall");
  await pressButton("Done");

  expect((await submitForm()).facilityIds).toEqual(["facility-1", "facility-2"]);
});

it("asks for a facility when none requires the type", async () => {
  await renderForm({ facilities: [HARBOR, WESTGATE], type: "other" });

  await pressButton("Upload");

  expect(await screen.findByText("Choose at least one facility.")).toBeOnTheScreen();
});

it("queues the upload and closes when the server is unavailable", async () => {
  server.setError("getDocumentRequirements", 503, { code: "unavailable" });
  const { store } = await renderScreen(DocumentUploadScreen, {
    role: "vendor_admin",
    params: { ownerType: "vendor", ownerId: "vendor-1" },
  });
  await fillCertificate();
  server.setReachable(false);

  await pressButton("Upload");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
  expect(selectUploads(store.getState())).toHaveLength(1);
});

it("replaces a refused upload, keeping its values", async () => {
  server.setError("uploadDocument", 415, { code: "file_damaged" });
  const first = await createTestStore({
    account: buildAccount({ memberships: [buildMembership("vendor_admin")] }),
  });
  await enqueueCertificate(first.store);
  await waitFor(() => expect(selectUploads(first.store.getState())[0].error).toBeDefined());
  await disposeTestStores();
  server.setResponse("uploadDocument", buildDocument());
  const { store } = await renderForm({
    refusedUploadId: selectUploads(first.store.getState())[0].id,
  });

  stubFilePicker({ name: "rescan.pdf" });
  await pressButton("Choose file");
  await pressButton("Upload");

  await waitFor(() => expect(selectUploads(store.getState())).toEqual([]));
  expect(parseUpload(await waitForRequest("uploadDocument"))).toMatchObject({
    file: { name: "rescan.pdf" },
    expiresOn: "2099-12-31",
  });
});

it("names the size limit when a larger file is chosen", async () => {
  await renderForm();
  stubFilePicker({ content: new Uint8Array(11 * 1024 * 1024) });

  await pressButton("Choose file");

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
});

it.each(["Take photo", "Choose photo"])(
  "offers Settings when %s is not permitted",
  async (label) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    await renderForm();

    await pressButton(label);
    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

it("restores the photo that was taken when Android killed the app", async () => {
  await interruptCamera("vendor_admin-1/document/vendor-1");

  await renderForm();

  expect(await screen.findByText("photo.jpg")).toBeOnTheScreen();
});

it("ignores an interrupted photo that was taken for another owner", async () => {
  await interruptCamera("vendor_admin-1/document/employee-1");

  await renderForm();
  await screen.findByText("Take photo");

  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});

it("says why the facility rejected the last document", async () => {
  const document = { id: "document-1", issuedOn: null, expiresOn: null, reason: "Too blurry" };
  const requirements = [buildRequirement({ status: "rejected", document })];

  await renderForm({ facilities: [buildFacilityRequirements({ requirements })] });

  expect(await screen.findByText("Too blurry")).toBeOnTheScreen();
});

it("shares a document on file instead of uploading it again", async () => {
  server.setResponse("shareDocument", buildDocument());
  const requirements = [buildRequirement({ shareableDocumentId: "document-7" })];
  await renderForm({ facilities: [buildFacilityRequirements({ requirements })] });

  await pressButton("Share");
  await pressButton("Share with facility");

  expect((await waitForRequest("shareDocument")).params).toEqual({ id: "document-7" });
});
