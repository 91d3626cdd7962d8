import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetRollCallQuery } from "../../api/generated";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Touchable } from "../Touchable";
import { EmergencyHeading } from "./EmergencyHeading";
import { useActiveRollCall } from "./useActiveRollCall";

/** For facility staff: opens the running roll call. Renders nothing without one. */
export function RollCallBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const rollCall = useActiveRollCall();
  // Caches the entries, because the signal may be gone by the time the roll call is opened.
  useGetRollCallQuery(rollCall ? { id: rollCall.id } : skipToken);
  if (!rollCall) return null;

  const { id, safeCount, entryCount } = rollCall;
  return (
    <Touchable
      onPress={() => navigation.navigate("RollCall", { rollCallId: id })}
      style={{ backgroundColor: colors.dangerFill, borderRadius: radius.card }}
    >
      <EmergencyHeading
        title={t("rollCall.active.title")}
        subtitle={t("rollCall.progress", { safeCount, entryCount })}
        hasChevron
      />
    </Touchable>
  );
}
