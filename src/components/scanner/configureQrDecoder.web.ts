import { prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

/** Makes expo-camera load its decoder from the app's own origin instead of a CDN. */
export function configureQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}
