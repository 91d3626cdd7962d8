import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectIsOnline } from "../../redux/connectionSlice";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import type { QueuedUpload, Upload } from "../../redux/queue/QueuedRequest";
import { dequeueRequests, enqueueUpload } from "../../redux/queue/queueThunks";
import type { PickedFile } from "../../services/filePicker";
import { showInfoToast } from "../../services/toast";

/** Returns a function that enqueues an upload in place of `replacedUploads` and closes the screen. */
export function useSubmitUpload(
  replacedUploads: QueuedUpload[],
): (upload: Upload, file: PickedFile) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  return async (upload, file) => {
    await dispatch(enqueueUpload(upload, file));
    showInfoToast(t(isOnline ? "documents.queue.accepted" : "documents.queue.states.offline"));
    await dispatch(dequeueRequests(replacedUploads));
    navigation.goBack();
  };
}
