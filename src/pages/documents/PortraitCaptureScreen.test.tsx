import { screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { buildEmployee, buildEmployeeFacility } from "../../../dev/records/employees";
import { pressButton, waitForRequest } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { server } from "../../../dev/testing/server";
import { createPickedFile, parseUpload, stubImageEncoder } from "../../../dev/testing/uploads";
import { selectUploads } from "../../redux/queue/queueSelectors";
import { PortraitCaptureScreen } from "./PortraitCaptureScreen";

jest.mock("expo-image-picker");

function renderCapture({ role = "employee", status = "pending" } = {}) {
  server.setResponse(
    "getEmployee",
    buildEmployee({ facilities: [buildEmployeeFacility({ status })] }),
  );
  return renderScreen(PortraitCaptureScreen, { role, params: { employeeId: "employee-1" } });
}

beforeEach(() => {
  stubImageEncoder();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [createPickedFile({ mimeType: "image/heic" })],
  });
});

it("uploads the previewed photo as a JPEG with an id", async () => {
  await renderCapture();

  await pressButton("Take photo");
  await pressButton("Use this portrait");

  expect(parseUpload(await waitForRequest("uploadPortrait"))).toMatchObject({
    id: expect.any(String),
    file: { type: "image/jpeg" },
  });
});

it.each([
  ["employee", "front"],
  ["vendor_admin", "back"],
])("gives role %s the %s camera", async (role, cameraType) => {
  await renderCapture({ role });

  await pressButton("Take photo");

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ cameraType }),
  );
});

it("warns before replacing an approved portrait", async () => {
  const { store } = await renderCapture({ status: "approved" });
  await pressButton("Take photo");

  await pressButton("Use this portrait");

  expect(await screen.findByText(/has to approve the new portrait/)).toBeOnTheScreen();
  expect(selectUploads(store.getState())).toEqual([]);
});

it("replaces an approved portrait once the warning is confirmed", async () => {
  await renderCapture({ status: "approved" });
  await pressButton("Take photo");
  await pressButton("Use this portrait");

  await pressButton("Change portrait");

  expect((await waitForRequest("uploadPortrait")).params).toEqual({ id: "employee-1" });
});

it("deletes the portrait after a confirmation", async () => {
  await renderCapture();

  await pressButton("Delete portrait");
  await pressButton("Delete");

  expect((await waitForRequest("deletePortrait")).params).toEqual({ id: "employee-1" });
});

it("offers Settings when the camera is not permitted", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderCapture();

  await pressButton("Take photo");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});
