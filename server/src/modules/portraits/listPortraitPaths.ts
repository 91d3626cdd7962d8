import type { PortraitRow } from "../../db/schema/employees.js";

export function listPortraitPaths({ filePath, thumbnailPath }: PortraitRow): string[] {
  return [filePath, thumbnailPath];
}
