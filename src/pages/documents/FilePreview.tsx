import { Image } from "expo-image";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import Gallery from "iconsax-react-nativejs/dist/esm/Gallery";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import type { PickedFile } from "../../services/filePicker";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";

interface FilePreviewProps {
  file: PickedFile;
  onRemove: () => void;
}

export function FilePreview({ file, onRemove }: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isImage = file.mimeType.startsWith("image/");

  return (
    <View style={[styles.container, { backgroundColor: colors.input }]}>
      {isImage && (
        <Image
          source={file.uri}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel={file.name}
          style={styles.image}
        />
      )}
      <Row
        title={file.name}
        subtitle={t("documents.upload.fileReady")}
        leading={<IconTile icon={isImage ? Gallery : DocumentText} tone="success" />}
        trailing={<IconButton icon={Trash} label={t("common.remove")} onPress={onRemove} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.medium, borderRadius: radius.control },
  image: { height: 140, marginTop: spacing.medium },
});
