import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getVisibleData, type QueryResult } from "../../api/QueryResult";
import type { Form } from "../../hooks/useForm";
import { Button } from "../Button";
import { FormError } from "../form/FormError";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { QueryContent } from "../states/QueryContent";
import { ScrollScreen, type ScrollScreenProps } from "./ScrollScreen";

interface FormScreenProps<Values> extends Omit<ScrollScreenProps, "footer"> {
  form: Form<Values>;
  submitLabel: string;
  /** The data that the form needs. Until it has loaded, its loading or error state is shown. */
  query?: QueryResult<unknown>;
}

/** A form with its submit button in the footer. Leaving with unsaved changes asks first. */
export function FormScreen<Values>({
  form,
  submitLabel,
  query,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Navigation during a submission is the form's own, after it has saved.
  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) => setBlockedAction(data.action));

  const isLoaded = !query || getVisibleData(query) !== undefined;
  // An invalid field may be scrolled out of view.
  const hasInvalidField = form.submitCount > 0 && !form.isValid;
  const footer = (
    <>
      <FormError message={hasInvalidField ? t("validation.checkFields") : form.submitError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <ScrollScreen {...screenProps} footer={isLoaded && footer}>
      {query ? (
        <QueryContent query={query} skeleton={{ cardHeights: [140, 280] }}>
          {() => children}
        </QueryContent>
      ) : (
        children
      )}
      <ConfirmSheet
        control={{ isOpen: blockedAction !== null, close: () => setBlockedAction(null) }}
        title={t("common.discardTitle")}
        message={t("common.discardMessage")}
        confirmLabel={t("common.discard")}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </ScrollScreen>
  );
}
