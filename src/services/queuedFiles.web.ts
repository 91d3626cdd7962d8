import { createStore, del, get, set } from "idb-keyval";
import { readBlob } from "./localFiles.web";

const fileStore = createStore("gatewell-uploads", "files");
const objectUrls = new Map<string, string>();

/** Stores the bytes in IndexedDB, because a `blob:` URL does not survive a reload. */
export async function storeQueuedFile(requestId: string, sourceUri: string): Promise<void> {
  await set(requestId, await readBlob(sourceUri), fileStore);
}

export async function findQueuedFileUri(requestId: string): Promise<string | undefined> {
  if (!objectUrls.has(requestId)) {
    const blob = await get<Blob>(requestId, fileStore);
    if (blob) objectUrls.set(requestId, URL.createObjectURL(blob));
  }
  return objectUrls.get(requestId);
}

export async function deleteQueuedFile(requestId: string): Promise<void> {
  const objectUrl = objectUrls.get(requestId);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrls.delete(requestId);
  await del(requestId, fileStore);
}
