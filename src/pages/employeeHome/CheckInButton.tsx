import { useNavigation } from "@react-navigation/native";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { Button, type ButtonVariant } from "../../components/Button";
import { selectIsOnline } from "../../redux/connectionSlice";
import { useAppSelector } from "../../redux/hooks";
import { playHaptic } from "../../services/haptics";

interface CheckInButtonProps {
  label?: string;
  variant?: ButtonVariant;
}

/** Opens the scanner, unless the device is offline: a scan is never queued. */
export function CheckInButton({ label, variant }: CheckInButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const [wasPressedOffline, setWasPressedOffline] = useState(false);

  function openScanner(): void {
    setWasPressedOffline(!isOnline);
    if (isOnline) navigation.navigate("Scanner");
    else playHaptic("error");
  }

  return (
    <>
      {wasPressedOffline && !isOnline && (
        <Banner
          tone="danger"
          icon={CloudCross}
          title={t("errors.network_error")}
          message={t("checkIn.scanner.connectionHint")}
        />
      )}
      <Button
        label={label ?? t("checkIn.checkIn")}
        variant={variant}
        trailingIcon={ScanBarcode}
        onPress={openScanner}
      />
    </>
  );
}
