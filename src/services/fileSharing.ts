import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

/** Opens the share sheet for a file. Build `fileName` with buildFileName. */
export async function shareFile(
  fileName: string,
  mimeType: string,
  content: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}
