import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import type { Document } from "../../api/generated";
import { useAuthorizedImageSource } from "../../hooks/useAuthorizedImageSource";
import { useTheme } from "../../theme/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";

const LETTER_ASPECT_RATIO = 8.5 / 11;

export interface Size {
  width: number;
  height: number;
}

interface DocumentPageProps {
  document: Document;
  pageNumber: number;
  maxSize: Size;
  /** Without it the page is in the zoom view, and is decoded at full resolution. */
  onPress?: () => void;
}

/** One page, scaled to fit `maxSize`, with its loading and error states. */
export function DocumentPage({
  document,
  pageNumber,
  maxSize,
  onPress,
}: DocumentPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useAuthorizedImageSource(`/documents/${document.id}/pages/${pageNumber}`);
  const [loadedAspectRatio, setLoadedAspectRatio] = useState<number>();
  const [hasError, setHasError] = useState(false);

  if (hasError) {
    return (
      <Card>
        <AppText variant="rowTitle" isCentered>
          {t("documents.viewer.loadFailed")}
        </AppText>
        <Button
          label={t("common.tryAgain")}
          variant="secondary"
          isCompact
          onPress={() => setHasError(false)}
        />
      </Card>
    );
  }

  const aspectRatio = loadedAspectRatio ?? LETTER_ASPECT_RATIO;
  const width = Math.min(maxSize.width, maxSize.height * aspectRatio);
  const page = (
    <View style={[styles.page, { width, aspectRatio, backgroundColor: colors.surface }]}>
      {!loadedAspectRatio && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
      )}
      <Image
        source={source}
        // The server audits each opening of a personal document, so it is never served from a cache.
        cachePolicy={document.ownerType === "employee" ? "none" : "disk"}
        allowDownscaling={onPress !== undefined}
        contentFit="contain"
        loading="eager"
        accessibilityLabel={t("documents.viewer.pageImage", {
          typeName: t(`documentTypes.${document.type}`),
          pageNumber,
        })}
        onLoad={(event) => setLoadedAspectRatio(event.source.width / event.source.height)}
        onError={() => setHasError(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress}>
      {page}
    </Pressable>
  ) : (
    page
  );
}

const styles = StyleSheet.create({
  page: {
    justifyContent: "center",
    pointerEvents: "none",
    boxShadow: "0 3px 12px rgba(0, 0, 0, 0.16)",
  },
});
