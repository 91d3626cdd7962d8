import { CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ScannerProps } from "../../services/ScannerProps";

export function CameraScanner({ isTorchOn, onScan }: ScannerProps): ReactElement {
  return (
    <CameraView
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}
