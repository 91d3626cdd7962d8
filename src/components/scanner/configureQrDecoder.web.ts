// This entry also installs the global BarcodeDetector, so expo-camera skips its lazy import, which
// the development server cannot serve from outside dev/.
import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

/** Makes expo-camera load its decoder from the app's own origin instead of a CDN. */
export function configureQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
