import ArrowDown2 from "iconsax-react-nativejs/dist/esm/ArrowDown2";
import ArrowUp2 from "iconsax-react-nativejs/dist/esm/ArrowUp2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ReportColumnKey } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { MultiChipField } from "../../../components/form/ChipField";
import { FieldFrame } from "../../../components/form/FieldFrame";
import { IconButton } from "../../../components/IconButton";
import { RowGroup } from "../../../components/RowGroup";
import { Section } from "../../../components/Section";
import type { FieldBinding } from "../../../hooks/useForm";
import { spacing } from "../../../theme/tokens";

const COLUMN_KEYS: ReportColumnKey[] = [
  "employee",
  "vendor",
  "group",
  "location",
  "outcome",
  "checkedIn",
  "checkedOut",
  "hours",
  "decidedBy",
  "reason",
  "dock",
  "elevator",
];

/** The choice of columns, and their order. */
export function ColumnSection(field: FieldBinding<ReportColumnKey[]>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("reports.builder.columns")}>
      <Card>
        <MultiChipField
          {...field}
          label={t("reports.builder.includedColumns")}
          options={COLUMN_KEYS.map((value) => ({ value, label: t(`reports.columns.${value}`) }))}
        />
        {field.value.length > 1 && <ColumnOrderField {...field} />}
      </Card>
    </Section>
  );
}

function ColumnOrderField({
  value: keys,
  onChange,
}: FieldBinding<ReportColumnKey[]>): ReactElement {
  const { t } = useTranslation();

  function moveColumn(key: ReportColumnKey, index: number): void {
    const otherKeys = keys.filter((otherKey) => otherKey !== key);
    onChange([...otherKeys.slice(0, index), key, ...otherKeys.slice(index)]);
  }

  return (
    <FieldFrame label={t("reports.builder.columnOrder")}>
      <RowGroup isPlain>
        {keys.map((key, index) => {
          const column = t(`reports.columns.${key}`);
          return (
            <View key={key} style={styles.row}>
              <AppText variant="secondaryStrong" color="accentText" style={styles.position}>
                {index + 1}
              </AppText>
              <AppText style={styles.name}>{column}</AppText>
              <IconButton
                icon={ArrowUp2}
                label={t("reports.builder.moveColumnUp", { column })}
                isDisabled={index === 0}
                onPress={() => moveColumn(key, index - 1)}
              />
              <IconButton
                icon={ArrowDown2}
                label={t("reports.builder.moveColumnDown", { column })}
                isDisabled={index === keys.length - 1}
                onPress={() => moveColumn(key, index + 1)}
              />
            </View>
          );
        })}
      </RowGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  position: { minWidth: spacing.large },
  name: { flex: 1 },
});
