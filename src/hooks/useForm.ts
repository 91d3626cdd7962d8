import { type FormikConfig, type FormikHelpers, type FormikProps, useFormik } from "formik";
import { useEffectEvent, useLayoutEffect } from "react";
import { isApiError } from "../api/ApiError";
import { getErrorMessage } from "../api/getErrorMessage";
import { i18n } from "../i18n/i18n";

/** The props that connect a field component to a form value. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> extends FormikProps<Values> {
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  /** Why the last submission failed, when the cause is not one field. */
  submitError: string | undefined;
}

/** Formik, with a rejection of `onSubmit` shown in the form and the entered values kept. */
export function useForm<Values extends object>(config: FormikConfig<Values>): Form<Values> {
  const formik = useFormik<Values>({
    ...config,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await config.onSubmit(values, helpers);
      } catch (error) {
        showSubmitError(error, Object.keys(values), helpers);
      }
    },
  });

  // Initial values may load or be refreshed after the form opens. Formik's enableReinitialize would
  // apply them one frame late, and over what the user has typed.
  const initialValuesJson = JSON.stringify(config.initialValues);
  const applyInitialValues = useEffectEvent(() => {
    const isSaved = JSON.stringify(formik.values) === initialValuesJson;
    if (isSaved || !formik.dirty) formik.resetForm({ values: config.initialValues });
  });
  useLayoutEffect(() => applyInitialValues(), [initialValuesJson]);

  return {
    ...formik,
    submitError: formik.status,
    bindField: (name) => {
      const { error } = formik.getFieldMeta(name);
      return {
        value: formik.values[name],
        onChange: (value) => void formik.setFieldValue(name, value),
        error: formik.submitCount > 0 ? error : undefined,
      };
    },
  };
}

function showSubmitError<Values>(
  error: unknown,
  fieldNames: string[],
  helpers: FormikHelpers<Values>,
): void {
  const apiError = isApiError(error) ? error : undefined;
  const invalidNames = fieldNames.filter((name) => apiError?.fields?.[name]);
  if (invalidNames.length === 0) helpers.setStatus(getErrorMessage(error));

  const fieldMessage =
    apiError?.code === "invalid_input" ? i18n.t("validation.invalid") : getErrorMessage(error);
  for (const name of invalidNames) helpers.setFieldError(name, fieldMessage);
}
