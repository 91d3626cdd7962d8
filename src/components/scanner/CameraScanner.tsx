import { CameraView } from "expo-camera";
import CameraSlash from "iconsax-react-nativejs/dist/esm/CameraSlash";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { ScannerProps } from "../../services/ScannerProps";
import { sizes, spacing } from "../../theme/tokens";
import { Banner } from "../Banner";
import { IconTile } from "../IconTile";
import { PermissionPrompt } from "../states/PermissionPrompt";
import { configureQrDecoder } from "./configureQrDecoder";
import { useCameraAccess } from "./useCameraAccess";
import { Viewfinder } from "./Viewfinder";

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;

configureQrDecoder();

/** The camera's picture fills the parent; the viewfinder takes the parent's remaining height. */
export function CameraScanner({ isTorchOn, onScan }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const isCameraActive = cameraAccess === "granted" && !hasMountError;

  // In a browser, CameraView keeps calling the first `onBarcodeScanned` that it received.
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  }, [onScan]);

  return (
    <>
      {isCameraActive && (
        <CameraView
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={({ data }) => onScanRef.current(data)}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isCameraActive && (
        <View style={styles.center}>
          <Viewfinder />
        </View>
      )}
      {(cameraAccess === "denied" || hasMountError) && (
        <ScrollView contentContainerStyle={styles.center}>
          {hasIllustration && (
            <View style={styles.illustration}>
              <IconTile icon={ScanBarcode} size={96} />
            </View>
          )}
          {cameraAccess === "denied" && (
            <PermissionPrompt
              icon={CameraSlash}
              title={t("checkIn.scanner.permissionTitle")}
              message={t("checkIn.scanner.permissionMessage")}
            />
          )}
          {hasMountError && (
            <Banner
              tone="danger"
              icon={CameraSlash}
              title={t("checkIn.scanner.cameraErrorTitle")}
              message={t("checkIn.scanner.cameraErrorMessage")}
              action={{ label: t("common.tryAgain"), onPress: () => setHasMountError(false) }}
            />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
  },
  illustration: { alignSelf: "center", marginBottom: spacing.gutter },
});
