import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Visit } from "../../api/generated";
import { radius, spacing } from "../../theme/tokens";
import { joinDetails } from "../../utils/text";
import { AppText } from "../AppText";
import { Portrait } from "../Portrait";
import { WrapRow } from "../WrapRow";

const MAX_PORTRAIT_WIDTH = 132;

interface VisitIdentityProps {
  visit: Visit;
  /** Shown below the names. */
  children: ReactNode;
}

/** The portrait beside the names of the employee, the vendor and the location. */
export function VisitIdentity({ visit, children }: VisitIdentityProps): ReactElement {
  const portraitWidth = Math.min(useWindowDimensions().width / 3, MAX_PORTRAIT_WIDTH);

  return (
    <View style={styles.identity}>
      <Portrait
        name={visit.employeeName}
        portraitId={visit.portraitId}
        size={portraitWidth}
        style={styles.portrait}
      />
      <View style={styles.names}>
        <AppText role="heading" variant="name">
          {visit.employeeName}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(visit.vendorName, visit.groupName)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {visit.locationName}
        </AppText>
        <WrapRow style={styles.children}>{children}</WrapRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  portrait: { height: "auto", aspectRatio: 0.9, borderRadius: radius.control },
  names: { flex: 1 },
  children: { marginTop: spacing.small },
});
