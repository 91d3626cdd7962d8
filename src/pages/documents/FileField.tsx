import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { Columns } from "../../components/Columns";
import { FieldFrame } from "../../components/form/FieldFrame";
import { Touchable } from "../../components/Touchable";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { FieldBinding } from "../../hooks/useForm";
import type { PickedFile } from "../../services/filePicker";
import { useTheme } from "../../theme/theme";
import { radius, spacing } from "../../theme/tokens";
import { FilePreview } from "./FilePreview";
import { PhotoPermissionPrompt } from "./PhotoPermissionPrompt";
import { sourceIcons } from "./sourceIcons";
import { type FileSource, useFileSelection } from "./useFileSelection";

const FILE_SOURCES: FileSource[] = ["camera", "library", "file"];
const ICON_SIZE = 28;

interface FileFieldProps extends FieldBinding<PickedFile | null> {
  ownerId: string;
}

export function FileField({ ownerId, value: file, onChange, error }: FileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { selectFile, deniedSource, errorMessage } = useFileSelection({
    formKey: `document/${ownerId}`,
    onSelect: onChange,
  });

  return (
    <>
      <FieldFrame
        label={t("documents.upload.file")}
        hint={file ? undefined : t("documents.upload.fileHint")}
        error={errorMessage ?? error}
      >
        {file ? (
          <FilePreview file={file} onRemove={() => onChange(null)} />
        ) : (
          <Columns>
            {FILE_SOURCES.map((source) => (
              <SourceTile key={source} source={source} onPress={() => selectFile(source)} />
            ))}
          </Columns>
        )}
      </FieldFrame>
      {deniedSource && <PhotoPermissionPrompt source={deniedSource} />}
    </>
  );
}

interface SourceTileProps {
  source: FileSource;
  onPress: () => Promise<void>;
}

function SourceTile({ source, onPress }: SourceTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress);

  return (
    <Touchable
      aria-busy={isPending}
      onPress={runAction}
      style={[styles.tile, { backgroundColor: colors.accentTint }]}
    >
      <View style={styles.icon}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <AppIcon icon={sourceIcons[source]} size={ICON_SIZE} color="accentText" />
        )}
      </View>
      <AppText variant="badge" color="accentText" isCentered>
        {t(`documents.picker.sources.${source}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.card,
    borderRadius: radius.control,
  },
  icon: { height: ICON_SIZE, justifyContent: "center" },
});
