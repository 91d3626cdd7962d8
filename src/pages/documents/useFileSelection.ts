import type { ImagePickerOptions } from "expo-image-picker";
import { useEffect, useEffectEvent, useState } from "react";
import { getErrorMessage } from "../../api/getErrorMessage";
import { useMembership } from "../../hooks/useMembership";
import { type PickedFile, pickFile } from "../../services/filePicker";
import {
  type PhotoSource,
  pickPhoto,
  requestPhotoPermission,
  takePendingPhoto,
} from "../../services/photoPicker";
import { prepareUploadFile } from "../../services/prepareUploadFile";

const DOCUMENT_MIME_TYPES = ["application/pdf", "image/jpeg", "image/png", "image/heic"];

export type FileSource = PhotoSource | "file";

interface FileSelectionOptions {
  /** Identifies the form among those of the membership, across a restart of the app. */
  formKey: string;
  photoOptions?: ImagePickerOptions;
  onSelect: (file: PickedFile) => void;
}

interface FileSelection {
  selectFile: (source: FileSource) => Promise<void>;
  deniedSource?: PhotoSource;
  /** Why the last picked file cannot be uploaded. */
  errorMessage?: string;
}

export function useFileSelection({
  formKey,
  photoOptions,
  onSelect,
}: FileSelectionOptions): FileSelection {
  const requesterKey = `${useMembership().id}/${formKey}`;
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function acceptFile(file: PickedFile | null): Promise<void> {
    if (!file) return;
    try {
      onSelect(await prepareUploadFile(file));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function selectFile(source: FileSource): Promise<void> {
    setDeniedSource(undefined);
    setErrorMessage(undefined);
    if (source === "file") return acceptFile(await pickFile(DOCUMENT_MIME_TYPES));
    if (!(await requestPhotoPermission(source))) return setDeniedSource(source);
    return acceptFile(await pickPhoto(source, requesterKey, photoOptions));
  }

  const acceptPendingPhoto = useEffectEvent(acceptFile);
  useEffect(() => {
    void takePendingPhoto(requesterKey).then((photo) => acceptPendingPhoto(photo));
  }, [requesterKey]);

  return { selectFile, deniedSource, errorMessage };
}
