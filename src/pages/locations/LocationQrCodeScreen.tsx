import type { StaticScreenProps } from "@react-navigation/native";
import Printer from "iconsax-react-nativejs/dist/esm/Printer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetLocationQuery, useRegenerateQrTokenMutation } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Columns";
import { RegenerateCodeButton } from "../../components/organization/RegenerateCodeButton";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useIsUnlimitedAdmin, useMembership } from "../../hooks/useMembership";
import { printHtml, shareHtmlAsPdf } from "../../services/printing";
import { buildFileName } from "../../utils/text";
import { buildPosterHtml } from "./buildPosterHtml";
import { QrCodeCard } from "./QrCodeCard";

export function LocationQrCodeScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const { locationId } = route.params;
  const { t } = useTranslation();
  const locationQuery = useGetLocationQuery({ id: locationId });
  const [regenerateQrToken] = useRegenerateQrTokenMutation();
  const canRegenerate = useIsUnlimitedAdmin();
  const { name, qrToken } = locationQuery.currentData ?? {};

  return (
    <ScrollScreen
      title={t("locations.qrCode.title")}
      subtitle={name}
      footer={name && qrToken && <PosterActions locationName={name} qrToken={qrToken} />}
    >
      <QueryContent query={locationQuery} skeleton={{ cardHeights: [460] }}>
        {(location) => (
          <>
            {!location.active && (
              <Banner
                tone="warning"
                title={t("locations.qrCode.inactiveTitle")}
                message={t("locations.qrCode.inactiveMessage")}
              />
            )}
            <QrCodeCard location={location} />
            {canRegenerate && (
              <RegenerateCodeButton
                codeType="qrCode"
                onRegenerate={() => regenerateQrToken({ id: locationId }).unwrap()}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function PosterActions({
  locationName,
  qrToken,
}: {
  locationName: string;
  qrToken: string;
}): ReactElement {
  const { t } = useTranslation();
  const { organizationName } = useMembership();
  const poster = { facilityName: organizationName, locationName, qrToken };

  async function sharePoster(): Promise<void> {
    await shareHtmlAsPdf(await buildPosterHtml(poster), buildFileName(locationName, "pdf"));
  }

  async function printPoster(): Promise<void> {
    await printHtml(await buildPosterHtml(poster));
  }

  return (
    <Columns weights={[2, 3]}>
      <Button label={t("common.share")} variant="surface" onPress={sharePoster} />
      <Button label={t("locations.qrCode.print")} icon={Printer} onPress={printPoster} />
    </Columns>
  );
}
