import type { PickedFile } from "./filePicker";
import { appendFile } from "./localFiles";

type FormFields = Record<string, string | number | boolean | string[] | undefined>;

/** An array becomes a repeated field, and an undefined value is left out. */
export async function buildUploadForm(file: PickedFile, fields: FormFields): Promise<FormData> {
  const form = new FormData();
  for (const [name, value = []] of Object.entries(fields)) {
    for (const item of [value].flat()) form.append(name, String(item));
  }
  await appendFile(form, file);
  return form;
}
