import type { Visit } from "../api/generated";
import { i18n } from "../i18n/i18n";
import { joinDetails } from "./text";

/** A preset reason in the reader's language, or the officer's own words. */
export function describeDenyReason({
  denyReasonCode,
  denyReason,
}: Pick<Visit, "denyReasonCode" | "denyReason">): string {
  return joinDetails(denyReasonCode && i18n.t(`access.denyReasons.${denyReasonCode}`), denyReason);
}
