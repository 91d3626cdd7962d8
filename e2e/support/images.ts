import { API_URL } from "./environment";

/** Returns the JPEG at the API's `path` as a file for `chooseFile`. */
export async function downloadImage({ token }, path: string) {
  const response = await fetch(API_URL + path, { headers: { Authorization: `Bearer ${token}` } });
  return {
    name: "IMG_2041.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(await response.arrayBuffer()),
  };
}

export async function downloadPortrait(employee) {
  const [{ portraitId }] = (await employee.api.get("/readiness")).items;
  return downloadImage(employee, `/portraits/${portraitId}?size=full`);
}
