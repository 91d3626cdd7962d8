import { Directory, File, Paths } from "expo-file-system";

const DIRECTORY_NAME = "uploads";

/** Copies a picked file out of the cache, which the system may purge. */
export async function storeQueuedFile(requestId: string, sourceUri: string): Promise<void> {
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  await new File(sourceUri).copy(getQueuedFile(requestId));
}

/** The URI must not be persisted: iOS moves the document directory when the app is updated. */
export async function findQueuedFileUri(requestId: string): Promise<string | undefined> {
  const file = getQueuedFile(requestId);
  return file.exists ? file.uri : undefined;
}

export async function deleteQueuedFile(requestId: string): Promise<void> {
  const file = getQueuedFile(requestId);
  if (file.exists) file.delete();
}

function getQueuedFile(requestId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, requestId);
}
