import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  /** Temporary: a cache file on a phone, a `blob:` URL in a browser. */
  uri: string;
  name: string;
  mimeType: string;
}

/** Opens the system's file browser. Returns null when the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || "application/octet-stream",
  };
}
