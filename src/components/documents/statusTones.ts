import type { RequirementStatus } from "../../api/generated";
import type { Tone } from "../../theme/palettes";

/** The tone of a requirement's status or of a document's validity. */
export const statusTones: Record<RequirementStatus, Tone> = {
  valid: "success",
  not_yet_valid: "warning",
  submitted: "accent",
  expired: "danger",
  rejected: "danger",
  missing: "danger",
};
