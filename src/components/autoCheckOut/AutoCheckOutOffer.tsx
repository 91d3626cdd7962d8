import { type ReactElement, useContext, useEffect } from "react";
import { useDisclosure } from "../../hooks/useDisclosure";
import { hasSeenDisclosure, markDisclosureSeen } from "../../services/tracking/disclosureStorage";
import { AutoCheckOutContext } from "./AutoCheckOutContext";
import { LocationDisclosureSheet } from "./LocationDisclosureSheet";

/** Opens the location disclosure by itself, once per device. */
export function AutoCheckOutOffer(): ReactElement {
  const { status } = useContext(AutoCheckOutContext);
  const sheet = useDisclosure();
  const openSheet = sheet.open;

  useEffect(() => {
    async function openSheetOnce(): Promise<void> {
      if (await hasSeenDisclosure()) return;
      openSheet();
      await markDisclosureSeen();
    }

    if (status === "undetermined") void openSheetOnce();
  }, [openSheet, status]);

  return <LocationDisclosureSheet control={sheet} />;
}
