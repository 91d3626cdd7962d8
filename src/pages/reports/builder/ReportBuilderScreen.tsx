import type { StaticScreenProps } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  useCreateReportMutation,
  useGetReportQuery,
  useUpdateReportMutation,
} from "../../../api/generated";
import { useLocationList } from "../../../api/lists/locations";
import { useVendorList } from "../../../api/lists/vendors";
import { combineQueries } from "../../../api/QueryResult";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { TextField } from "../../../components/form/TextField";
import { FormScreen } from "../../../components/screen/FormScreen";
import { useForm } from "../../../hooks/useForm";
import { useStackNavigation } from "../../../hooks/useStackNavigation";
import { showSuccessToast } from "../../../services/toast";
import { serializePreviewParams } from "../previewParams";
import { ColumnSection } from "./ColumnSection";
import { FilterSection } from "./FilterSection";
import { PeriodFields } from "./PeriodFields";
import {
  buildInitialValues,
  buildReportBody,
  definitionSchema,
  type ReportBuilderParams,
  reportSchema,
} from "./reportForm";
import { ScheduleSection } from "./ScheduleSection";

export function ReportBuilderScreen({
  route: { params = {} },
}: StaticScreenProps<ReportBuilderParams | undefined>): ReactElement {
  const { reportId, copiedReportId } = params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const loadedId = reportId ?? copiedReportId;
  const reportQuery = useGetReportQuery(loadedId ? { id: loadedId } : skipToken);
  const optionsQuery = combineQueries(useVendorList(), useLocationList());
  const [vendors = [], locations = []] = optionsQuery.currentData ?? [];
  const [createReport] = useCreateReportMutation();
  const [updateReport] = useUpdateReportMutation();

  const form = useForm({
    initialValues: buildInitialValues(params, reportQuery.currentData),
    validationSchema: reportSchema,
    onSubmit: async (values) => {
      const body = buildReportBody(values);
      if (reportId) {
        await updateReport({ id: reportId, body }).unwrap();
        navigation.goBack();
      } else {
        const report = await createReport({ newReport: body }).unwrap();
        navigation.replace("ReportResult", { reportId: report.id });
      }
      showSuccessToast(t("reports.builder.saved"));
    },
  });

  async function handleRun(): Promise<void> {
    if (definitionSchema.isValidSync(form.values)) {
      navigation.navigate("ReportPreview", serializePreviewParams(form.values));
    } else {
      // Submitting an invalid form shows its errors and saves nothing.
      await form.submitForm();
    }
  }

  return (
    <FormScreen
      title={reportId ? t("reports.edit") : t("reports.create")}
      subtitle={t("reports.builder.subtitle")}
      actions={
        <Button
          label={t("reports.builder.run")}
          variant="surface"
          isCompact
          isDisabled={loadedId !== undefined && !reportQuery.currentData}
          onPress={handleRun}
        />
      }
      query={loadedId ? combineQueries(reportQuery, optionsQuery) : optionsQuery}
      form={form}
      submitLabel={t("reports.builder.save")}
    >
      <Card>
        <TextField
          {...form.bindField("name")}
          label={t("reports.builder.name")}
          placeholder={t("reports.builder.namePlaceholder")}
        />
        <PeriodFields form={form} />
      </Card>
      <FilterSection form={form} vendors={vendors} locations={locations} />
      <ColumnSection {...form.bindField("columns")} />
      <ScheduleSection form={form} />
    </FormScreen>
  );
}
