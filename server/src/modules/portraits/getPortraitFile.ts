import type { RequestContext } from "../../dependencies.js";
import { FileResponse } from "../../http/fileResponse.js";
import { getPortraitRow } from "./queries.js";
import type { PortraitQuery } from "./schemas.js";

export async function getPortraitFile(
  { actor, database, fileGateway }: RequestContext,
  portraitId: string,
  { size }: PortraitQuery,
): Promise<FileResponse> {
  const portrait = await getPortraitRow(database, actor, portraitId);
  const filePath = size === "thumbnail" ? portrait.thumbnailPath : portrait.filePath;
  return new FileResponse("image/jpeg", await fileGateway.readFile(filePath));
}
