import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import { selectIsOnline } from "../../redux/connectionSlice";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import { selectUploadProgress, selectUploads } from "../../redux/queue/queueSelectors";
import { retryQueue } from "../../redux/queue/queueSlice";
import type { RootState } from "../../redux/rootReducer";
import { useTheme } from "../../theme/theme";
import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Button } from "../Button";

type UploadState = "sending" | "offline" | "retrying" | "waiting";

export function UploadProgress({ uploadId }: { uploadId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const uploadState = useAppSelector((state) => selectUploadState(state, uploadId));
  const progress = useAppSelector((state) => selectUploadProgress(state, uploadId)) ?? 0;
  const percent = Math.round(progress * 100);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={t("documents.queue.progress")}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
      >
        <Bar
          progress={progress}
          width={null}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.border}
        />
      </View>
      <AppText variant="secondaryStrong" color="textSecondary">
        {t(`documents.queue.states.${uploadState}`, { percent })}
      </AppText>
      {uploadState === "retrying" && (
        <Button
          label={t("documents.queue.retry")}
          variant="secondary"
          isCompact
          onPress={() => dispatch(retryQueue())}
        />
      )}
    </View>
  );
}

function selectUploadState(state: RootState, uploadId: string): UploadState {
  if (!selectIsOnline(state)) return "offline";
  if (selectUploadProgress(state, uploadId) !== undefined) return "sending";
  const nextUpload = selectUploads(state).find(({ error }) => !error);
  return nextUpload?.id === uploadId ? "retrying" : "waiting";
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
});
