import { Camera } from "expo-camera";
import { DevScanner } from "./DevScanner";
import { fillField, pressButton } from "./testing/interactions";
import { renderScreen } from "./testing/renderScreen";

it("reports a pasted code on a machine without a camera", async () => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue({ granted: false });
  const onScan = jest.fn();
  await renderScreen(() => <DevScanner isTorchOn={false} onScan={onScan} />);
  await pressButton("Paste a location’s code");
  await fillField("Location code", " qr-token-1\n");

  await pressButton("Use this code");

  expect(onScan).toHaveBeenCalledWith("qr-token-1");
});
