import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReadinessTotal, VendorFacility } from "../../api/generated";
import { Columns } from "../../components/Columns";
import { Section } from "../../components/Section";
import { FacilityCard } from "./FacilityCard";
import { getReadinessCounts } from "./readinessTotals";

const COLUMN_COUNT = 2;

interface FacilitySectionProps {
  facilities: VendorFacility[];
  totals: ReadinessTotal[];
}

export function FacilitySection({ facilities, totals }: FacilitySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (facilities.length === 0) return null;

  const rows = Array.from(
    { length: Math.ceil(facilities.length / COLUMN_COUNT) },
    (_value, rowIndex) => facilities.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );

  return (
    <Section
      title={t("vendorHome.readinessToday")}
      action={{
        label: t("vendorHome.addFacility"),
        onPress: () => navigation.navigate("JoinFacility"),
      }}
    >
      {rows.map((rowFacilities, rowIndex) => (
        <Columns key={rowIndex}>
          {rowFacilities.map((facility) => (
            <FacilityCard
              key={facility.facilityId}
              facility={facility}
              counts={getReadinessCounts(totals, facility.facilityId)}
              isWide={rowFacilities.length === 1}
            />
          ))}
        </Columns>
      ))}
    </Section>
  );
}
