import EyeSlash from "iconsax-react-nativejs/dist/esm/EyeSlash";
import LocationTick from "iconsax-react-nativejs/dist/esm/LocationTick";
import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import { type ReactElement, useContext } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "../Button";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { Sheet, type SheetControl } from "../sheets/Sheet";
import { AutoCheckOutContext } from "./AutoCheckOutContext";

/** The explanation that both app stores require before the background location prompts. */
export function LocationDisclosureSheet({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation("translation", { keyPrefix: "device.disclosure" });
  const { requestAccess } = useContext(AutoCheckOutContext);

  async function handleAccept(): Promise<void> {
    await requestAccess();
    control.close();
  }

  return (
    <Sheet control={control} title={t("title")} subtitle={t("message")}>
      <View>
        <Row
          leading={<IconTile icon={Timer1} />}
          title={t("visitTitle")}
          subtitle={t("visitMessage")}
        />
        <Row
          leading={<IconTile icon={EyeSlash} />}
          title={t("privacyTitle")}
          subtitle={t("privacyMessage")}
        />
        <Row
          leading={<IconTile icon={LocationTick} />}
          title={t("permissionTitle")}
          subtitle={t(Platform.OS === "ios" ? "permissionIos" : "permissionAndroid")}
        />
      </View>
      <Button label={t("accept")} onPress={handleAccept} />
      <Button label={t("decline")} variant="secondary" onPress={control.close} />
    </Sheet>
  );
}
