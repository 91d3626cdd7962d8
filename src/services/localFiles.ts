import { File } from "expo-file-system";
import type { PickedFile } from "./filePicker";

declare global {
  interface FormData {
    /** React Native reads the file at `uri`. Android fails the request without a full MIME `type`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export async function getFileSize({ uri }: PickedFile): Promise<number> {
  return new File(uri).size;
}

export async function appendFile(
  form: FormData,
  { uri, name, mimeType }: PickedFile,
): Promise<void> {
  form.append("file", { uri, name, type: mimeType });
}
