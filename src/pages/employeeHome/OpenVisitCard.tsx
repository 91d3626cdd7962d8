import { useNavigation } from "@react-navigation/native";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import Eye from "iconsax-react-nativejs/dist/esm/Eye";
import LocationTick from "iconsax-react-nativejs/dist/esm/LocationTick";
import LogoutCurve from "iconsax-react-nativejs/dist/esm/LogoutCurve";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Visit } from "../../api/generated";
import { AssignmentTiles } from "../../components/assignments/AssignmentTiles";
import { CheckOutModeLine } from "../../components/autoCheckOut/CheckOutModeLine";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { useCloseVisit } from "../../hooks/useCloseVisit";
import { useDisclosure } from "../../hooks/useDisclosure";
import { showSuccessToast } from "../../services/toast";
import { spacing } from "../../theme/tokens";
import { formatRecentTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";
import { CardHeading, HEADING_TILE_SIZE } from "./CardHeading";

export function OpenVisitCard({ visit }: { visit: Visit }): ReactElement {
  return visit.state === "granted" ? <OnSiteCard visit={visit} /> : <RequestCard visit={visit} />;
}

function RequestCard({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={Clock} tone="warning" size={HEADING_TILE_SIZE} />}
        title={t("checkIn.waiting.title")}
        subtitle={joinDetails(visit.facilityName, visit.locationName)}
      />
      <Button
        label={t("checkIn.home.showRequest")}
        trailingIcon={Eye}
        onPress={() => navigation.navigate("CheckIn", { visitId: visit.id })}
      />
    </Card>
  );
}

function OnSiteCard({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeVisit = useCloseVisit();
  const checkOutSheet = useDisclosure();
  const { facilityName, locationName, noPassReason, timezone } = visit;
  const time = formatRecentTime(visit.decidedAt ?? visit.requestedAt, timezone);
  const tone = noPassReason ? "warning" : "success";

  async function checkOutVisit(): Promise<void> {
    await closeVisit(visit);
    showSuccessToast(t("checkIn.outcomes.checked_out.title"));
  }

  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={LocationTick} tone={tone} size={HEADING_TILE_SIZE} />}
        title={t("checkIn.home.onSite")}
        subtitle={`${joinDetails(facilityName, locationName)}\n${t("checkIn.home.onSiteSince", { time })}`}
      />
      {noPassReason && (
        <Banner tone="warning" message={t(`checkIn.openVisit.${noPassReason}`, { locationName })} />
      )}
      <AssignmentTiles
        assignments={visit.assignments}
        timezone={timezone}
        locationId={visit.locationId}
      />
      <View style={styles.buttons}>
        {!noPassReason && (
          <Button
            label={t("checkIn.home.showPass")}
            variant="success"
            trailingIcon={Personalcard}
            onPress={() => navigation.navigate("CheckIn", { visitId: visit.id })}
          />
        )}
        <Button
          label={t("checkIn.checkOut")}
          variant="secondary"
          trailingIcon={LogoutCurve}
          onPress={checkOutSheet.open}
        />
      </View>
      <CheckOutModeLine />
      <ConfirmSheet
        control={checkOutSheet}
        title={t("checkIn.home.checkOutTitle", { facilityName })}
        message={t("checkIn.home.checkOutMessage")}
        confirmLabel={t("checkIn.checkOut")}
        confirmVariant="primary"
        onConfirm={checkOutVisit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.gap },
});
