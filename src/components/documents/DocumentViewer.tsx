import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import Maximize4 from "iconsax-react-nativejs/dist/esm/Maximize4";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { clamp } from "react-native-reanimated";
import type { Document } from "../../api/generated";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useTheme } from "../../theme/theme";
import { radius, sizes, spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { DocumentPage } from "./DocumentPage";
import { FullScreenViewer } from "./FullScreenViewer";

const PAGE_INSETS = { top: 18, bottom: 46, horizontal: 18 };

interface DocumentViewerProps {
  document: Document;
  height: number;
}

/** The pages of a document side by side. Pressing one opens it full screen. */
export function DocumentViewer(props: DocumentViewerProps): ReactElement {
  return <PageCarousel key={props.document.id} {...props} />;
}

function PageCarousel({ document, height }: DocumentViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fullScreen = useDisclosure();
  const listRef = useRef<FlatList<number>>(null);
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * spacing.gutter);
  const [pageNumber, setPageNumber] = useState(1);
  const { pageCount } = document;
  const maxSize = {
    width: width - 2 * PAGE_INSETS.horizontal,
    height: height - PAGE_INSETS.top - PAGE_INSETS.bottom,
  };

  function scrollToPage(targetPageNumber: number): void {
    listRef.current?.scrollToIndex({ index: targetPageNumber - 1 });
  }

  return (
    <View
      // A browser reports a width of 0 while the screen is covered by another.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.frame, { height, backgroundColor: colors.border }]}
    >
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={Array.from({ length: pageCount }, (_value, index) => index + 1)}
        getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setPageNumber(clamp(Math.round(nativeEvent.contentOffset.x / width) + 1, 1, pageCount))
        }
        renderItem={({ item }) => (
          <View style={[styles.slide, { width, height }]}>
            <DocumentPage
              document={document}
              pageNumber={item}
              maxSize={maxSize}
              onPress={fullScreen.open}
            />
          </View>
        )}
      />
      {pageNumber > 1 && (
        <View style={[styles.arrow, styles.left]}>
          <IconButton
            icon={ArrowLeft2}
            label={t("documents.viewer.previous")}
            onPress={() => scrollToPage(pageNumber - 1)}
          />
        </View>
      )}
      {pageNumber < pageCount && (
        <View style={[styles.arrow, styles.right]}>
          <IconButton
            icon={ArrowRight2}
            label={t("documents.viewer.next")}
            onPress={() => scrollToPage(pageNumber + 1)}
          />
        </View>
      )}
      {pageCount > 1 && (
        <View style={[styles.pageLabel, styles.left, { backgroundColor: colors.input }]}>
          <AppText variant="badge" color="textSecondary">
            {t("documents.viewer.page", { pageNumber, pageCount })}
          </AppText>
        </View>
      )}
      <View style={[styles.zoomButton, styles.right]}>
        <IconButton icon={Maximize4} label={t("documents.viewer.open")} onPress={fullScreen.open} />
      </View>
      {fullScreen.isOpen && (
        <FullScreenViewer
          document={document}
          initialPageNumber={pageNumber}
          onClose={fullScreen.close}
        />
      )}
    </View>
  );
}

const overlayStyle = {
  position: "absolute",
  borderRadius: radius.round,
  boxShadow: "0 1px 4px rgba(0, 0, 0, 0.12)",
} as const;

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: "hidden" },
  slide: {
    alignItems: "center",
    justifyContent: "center",
    paddingTop: PAGE_INSETS.top,
    paddingBottom: PAGE_INSETS.bottom,
  },
  left: { left: spacing.gap },
  right: { right: spacing.gap },
  arrow: { ...overlayStyle, top: "50%", marginTop: -sizes.touchTarget / 2 },
  zoomButton: { ...overlayStyle, bottom: spacing.gap },
  pageLabel: {
    ...overlayStyle,
    bottom: spacing.medium,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
  },
});
