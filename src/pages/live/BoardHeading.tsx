import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocationList } from "../../api/lists/locations";
import { Section } from "../../components/Section";
import { OptionSheet } from "../../components/sheets/OptionSheet";
import { useDisclosure } from "../../hooks/useDisclosure";

interface BoardHeadingProps {
  /** Undefined means every location. */
  locationId: string | undefined;
  onLocationChange: (locationId: string | undefined) => void;
}

/** The board's title and its location filter. */
export function BoardHeading({ locationId, onLocationChange }: BoardHeadingProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const locations = useLocationList().currentData ?? [];
  const label = locations.find(({ id }) => id === locationId)?.name ?? t("live.allLocations");
  const hasFilter = locations.length > 1 || locationId !== undefined;

  return (
    <>
      <Section
        title={t("live.onSiteNow")}
        action={hasFilter ? { label, onPress: sheet.open } : undefined}
      />
      <OptionSheet
        control={sheet}
        title={t("live.chooseLocation")}
        options={[
          { value: undefined, label: t("live.allLocations") },
          ...locations.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={locationId}
        onChange={onLocationChange}
      />
    </>
  );
}
