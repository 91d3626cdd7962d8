import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import UserSearch from "iconsax-react-nativejs/dist/esm/UserSearch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { hasErrorCode, isConnectionError } from "../../api/ApiError";
import { getErrorMessage } from "../../api/getErrorMessage";
import { Banner } from "../../components/Banner";
import { IconTile } from "../../components/IconTile";
import { RowCard } from "../../components/RowGroup";
import { useTheme } from "../../theme/theme";
import type { ScanState } from "./useScanSession";

interface ScanStatusProps {
  scanState: ScanState;
  onRetry: () => void;
}

export function ScanStatus({ scanState, onRetry }: ScanStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  switch (scanState.status) {
    case "failed":
      return <ScanError error={scanState.error} onRetry={onRetry} />;
    case "sending":
      return (
        <RowCard
          leading={<ActivityIndicator aria-hidden size="large" color={colors.accent} />}
          title={t("checkIn.codeScanned")}
          subtitle={t("checkIn.scanner.sending")}
        />
      );
    default:
      return (
        <RowCard
          leading={<IconTile icon={UserSearch} />}
          title={t("checkIn.scanner.helpTitle")}
          subtitle={t("checkIn.scanner.helpMessage")}
        />
      );
  }
}

function ScanError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t("common.tryAgain"), onPress: onRetry };

  if (isConnectionError(error)) {
    return (
      <Banner
        tone="danger"
        icon={CloudCross}
        title={t("errors.network_error")}
        message={t("checkIn.scanner.connectionHint")}
        action={action}
      />
    );
  }
  // An unrelated QR code can hold text that the server rejects as invalid input.
  if (hasErrorCode(error, "code_not_recognized", "invalid_input")) {
    return (
      <Banner
        tone="danger"
        title={t("errors.code_not_recognized")}
        message={t("checkIn.scanner.unknownCodeHint")}
        action={action}
      />
    );
  }
  return <Banner tone="danger" title={getErrorMessage(error)} action={action} />;
}
