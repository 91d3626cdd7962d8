import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isConnectionError } from "../../api/ApiError";
import { getErrorMessage } from "../../api/getErrorMessage";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isConnectionError(error) ? CloudCross : Danger}
      tone="danger"
      title={t("common.loadFailed")}
      message={getErrorMessage(error)}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
