import MapIcon from "iconsax-react-nativejs/dist/esm/Map1";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGetMapSettingsQuery } from "../../api/generated";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import GeofenceMap from "./GeofenceMap";

type GeofencePreviewProps = Pick<
  ComponentProps<typeof GeofenceMap>,
  "geofence" | "devicePosition" | "onSelectCenter"
>;

/** The map with its tile attribution. A hint covers it until `geofence` is valid. */
export function GeofencePreview(mapProps: GeofencePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tileUrl = null, tileAttribution } = useGetMapSettingsQuery().data ?? {};

  return (
    <View style={styles.container}>
      <View style={[styles.mapFrame, { backgroundColor: colors.input }]}>
        <GeofenceMap
          {...mapProps}
          label={t("locations.editor.map")}
          tileUrl={tileUrl}
          colors={colors}
          dom={{ scrollEnabled: false }}
        />
        {!mapProps.geofence && (
          <View style={[styles.placeholder, { backgroundColor: colors.input }]}>
            <AppIcon icon={MapIcon} color="accentText" size={32} />
            <AppText color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
              {t("locations.editor.mapPlaceholder")}
            </AppText>
          </View>
        )}
      </View>
      {tileAttribution ? (
        <AppText variant="tab" color="textSecondary" style={styles.attribution}>
          {tileAttribution}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tight },
  mapFrame: { height: 190, borderRadius: radius.control, overflow: "hidden" },
  placeholder: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.large,
  },
  attribution: { textAlign: "right" },
});
