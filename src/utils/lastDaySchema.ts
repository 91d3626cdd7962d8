import { string } from "yup";
import { i18n } from "../i18n/i18n";

/** An optional calendar date that is not earlier than the `fromDate` of the same form. */
export const lastDaySchema = string().test({
  message: () => i18n.t("validation.dateOrder"),
  test: (toDate, { parent }) => !toDate || toDate >= (parent.fromDate ?? ""),
});
