import { StatusBar } from "expo-status-bar";
import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import SearchZoomIn1 from "iconsax-react-nativejs/dist/esm/SearchZoomIn1";
import SearchZoomOut1 from "iconsax-react-nativejs/dist/esm/SearchZoomOut1";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Document } from "../../api/generated";
import { darkPalette } from "../../theme/palettes";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { DocumentPage, type Size } from "./DocumentPage";
import { useZoom } from "./useZoom";

const ZOOM_FACTOR = 1.6;

interface FullScreenViewerProps {
  document: Document;
  initialPageNumber: number;
  onClose: () => void;
}

export function FullScreenViewer({
  document,
  initialPageNumber,
  onClose,
}: FullScreenViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const { gesture, animatedStyle, multiplyScale, resetZoom } = useZoom(viewport);
  const { pageCount } = document;
  const typeName = t(`documentTypes.${document.type}`);
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function showPage(targetPageNumber: number): void {
    resetZoom();
    setPageNumber(targetPageNumber);
  }

  return (
    <Modal
      aria-label={typeName}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.screen, insetStyle]}>
        <View style={styles.bar}>
          <View style={styles.titles}>
            <AppText role="heading" variant="button" color="onFill" numberOfLines={1}>
              {typeName}
            </AppText>
            <AppText variant="secondary" color="onFillSecondary">
              {t("documents.viewer.page", { pageNumber, pageCount })}
            </AppText>
          </View>
          <Button label={t("common.done")} variant="translucent" isCompact onPress={onClose} />
        </View>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
            style={styles.viewport}
          >
            <Animated.View style={[styles.content, animatedStyle]}>
              <DocumentPage
                key={pageNumber}
                document={document}
                pageNumber={pageNumber}
                maxSize={viewport}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={styles.bar}>
          {pageCount > 1 && (
            <IconButton
              icon={ArrowLeft2}
              variant="translucent"
              label={t("documents.viewer.previous")}
              isDisabled={pageNumber === 1}
              onPress={() => showPage(pageNumber - 1)}
            />
          )}
          <View style={styles.zoomButtons}>
            <IconButton
              icon={SearchZoomOut1}
              variant="translucent"
              label={t("documents.viewer.zoomOut")}
              onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
            />
            <IconButton
              icon={SearchZoomIn1}
              variant="translucent"
              label={t("documents.viewer.zoomIn")}
              onPress={() => multiplyScale(ZOOM_FACTOR)}
            />
          </View>
          {pageCount > 1 && (
            <IconButton
              icon={ArrowRight2}
              variant="translucent"
              label={t("documents.viewer.next")}
              isDisabled={pageNumber === pageCount}
              onPress={() => showPage(pageNumber + 1)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkPalette.background },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.card,
  },
  titles: { flex: 1 },
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  zoomButtons: { flex: 1, flexDirection: "row", justifyContent: "center", gap: spacing.medium },
});
