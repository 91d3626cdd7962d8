import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/IconTile";
import { REPORT_TEMPLATES } from "../../components/reports/reportTemplates";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { Section } from "../../components/Section";
import { periodIcons } from "./periodIcons";

export function TemplateSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t("reports.templatesTitle")}>
      <RowGroup>
        {Object.values(REPORT_TEMPLATES).map(({ period }) => (
          <Row
            key={period}
            title={t(`reports.templates.${period}.name`)}
            subtitle={t(`reports.templates.${period}.description`)}
            leading={<IconTile icon={periodIcons[period]} />}
            onPress={() => navigation.navigate("ReportBuilder", { template: period })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
