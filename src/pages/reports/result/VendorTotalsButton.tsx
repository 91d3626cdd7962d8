import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { VendorTotal } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/sheets/Sheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { formatHours } from "../reportText";

export function VendorTotalsButton({
  vendorTotals,
}: {
  vendorTotals: VendorTotal[];
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <Button
        label={t("reports.result.allVendorTotals")}
        variant="secondary"
        isCompact
        onPress={sheet.open}
      />
      <Sheet control={sheet} title={t("reports.result.hoursByVendor")}>
        <RowGroup isPlain>
          {vendorTotals.map(({ vendorId, vendorName, visitCount, hours }) => (
            <Row
              key={vendorId}
              title={vendorName}
              subtitle={`${visitCount} ${t("reports.result.visits", { count: visitCount })}`}
              trailing={<AppText variant="rowTitle">{formatHours(hours)}</AppText>}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
