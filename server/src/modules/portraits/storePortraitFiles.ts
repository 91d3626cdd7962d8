import { randomUUID } from "node:crypto";
import type { PortraitRow } from "../../db/schema/employees.js";
import type { Dependencies } from "../../dependencies.js";
import { normalizeImage } from "../files/normalizeImage.js";
import { writePendingFile } from "../files/pendingFiles.js";

const PORTRAIT_SIDE_PX = 1200;
const THUMBNAIL_SIDE_PX = 256;

type PortraitPaths = Pick<PortraitRow, "filePath" | "thumbnailPath">;

export async function storePortraitFiles(
  dependencies: Dependencies,
  content: Buffer,
): Promise<PortraitPaths> {
  const image = await normalizeImage(content, PORTRAIT_SIDE_PX);
  const thumbnail = await normalizeImage(image, THUMBNAIL_SIDE_PX);

  const filePath = `portraits/${randomUUID()}`;
  const thumbnailPath = `${filePath}-thumbnail`;
  await writePendingFile(dependencies, filePath, image);
  await writePendingFile(dependencies, thumbnailPath, thumbnail);
  return { filePath, thumbnailPath };
}
