import type { PickedFile } from "./filePicker";

export async function getFileSize({ uri }: PickedFile): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function appendFile(form: FormData, { uri, name }: PickedFile): Promise<void> {
  form.append("file", await readBlob(uri), name);
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
