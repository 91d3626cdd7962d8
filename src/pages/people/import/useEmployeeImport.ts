import { useState } from "react";
import { api, type ImportResult } from "../../../api/generated";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { sendMultipart } from "../../../api/sendMultipart";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../redux/hooks";
import { type PickedFile, pickFile } from "../../../services/filePicker";
import { buildUploadForm } from "../../../services/uploadForm";

/** Android's file providers label a CSV file with any of the first four. */
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "text/tab-separated-values",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export interface FilePreview {
  file: PickedFile;
  result: ImportResult;
}

export interface EmployeeImport {
  preview?: FilePreview;
  /** Set when the chosen file could not be previewed. */
  failure?: { fileName: string; message: string };
  chooseFile: () => Promise<void>;
  saveFile: (file: PickedFile) => Promise<ImportResult>;
}

export function useEmployeeImport(): EmployeeImport {
  const { apiClient } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<Pick<EmployeeImport, "preview" | "failure">>({});

  async function sendFile(file: PickedFile, fields: { dryRun: boolean }): Promise<ImportResult> {
    const form = await buildUploadForm(file, fields);
    return sendMultipart(apiClient, { method: "POST", url: "/employees/import", form });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile(SPREADSHEET_MIME_TYPES);
    if (!file) return;

    try {
      setState({ preview: { file, result: await sendFile(file, { dryRun: true }) } });
    } catch (error) {
      setState({ failure: { fileName: file.name, message: getErrorMessage(error) } });
    }
  }

  async function saveFile(file: PickedFile): Promise<ImportResult> {
    const result = await sendFile(file, { dryRun: false });
    dispatch(api.util.invalidateTags(["employee", "group"]));
    return result;
  }

  return { ...state, chooseFile, saveFile };
}
