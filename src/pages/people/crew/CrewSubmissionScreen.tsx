import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getVisibleData } from "../../../api/QueryResult";
import { FilterChips } from "../../../components/FilterChips";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useOwnVendorQuery } from "../../../hooks/useOwnVendorQuery";
import { NoFacilityState } from "../NoFacilityState";
import { CrewList } from "./CrewList";

export function CrewSubmissionScreen({
  route,
}: StaticScreenProps<{ facilityId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const vendorQuery = useOwnVendorQuery();
  const [chosenId, setChosenId] = useState(route.params?.facilityId);
  const facilities = getVisibleData(vendorQuery)?.facilities ?? [];
  const facility =
    facilities.find(({ facilityId }) => facilityId === chosenId) ??
    facilities.find(({ status }) => status !== "denied") ??
    facilities[0];

  if (!facility) {
    return (
      <ScrollScreen title={t("people.crew.title")}>
        <QueryContent query={vendorQuery} skeleton={{ rowCount: 6 }}>
          {() => <NoFacilityState />}
        </QueryContent>
      </ScrollScreen>
    );
  }

  return (
    // The key clears the selection when the facility changes.
    <CrewList key={facility.facilityId} facility={facility}>
      {facilities.length > 1 && (
        <FilterChips
          label={t("people.detail.facilities")}
          options={facilities.map(({ facilityId, name }) => ({ value: facilityId, label: name }))}
          value={facility.facilityId}
          onChange={setChosenId}
        />
      )}
    </CrewList>
  );
}
