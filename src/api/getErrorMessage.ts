import { englishCatalog } from "../i18n/en";
import { i18n } from "../i18n/i18n";
import { isApiError } from "./ApiError";

type ErrorCode = keyof typeof englishCatalog.errors;

/** The text that tells a user why an action failed, chosen by the error's `code`. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error) || !isKnownErrorCode(error.code)) return i18n.t("errors.unexpected");
  return i18n.t(`errors.${error.code}`, { replace: error.details ?? {} });
}

function isKnownErrorCode(code: string): code is ErrorCode {
  return code in englishCatalog.errors;
}
