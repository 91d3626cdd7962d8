import sharp from "sharp";
import { TooLargeError, UnsupportedFileError } from "../../errors.js";
import { detectFileType } from "./detectFileType.js";

const MAX_PIXEL_COUNT = 100_000_000;
const JPEG_QUALITY = 88;

/**
 * Validates a JPEG or PNG and re-encodes it upright, without metadata, and scaled down so that
 * neither side exceeds `maxSidePx`.
 */
export async function normalizeImage(
  content: Buffer,
  maxSidePx: number,
  outputType: "image/jpeg" | "image/png" = "image/jpeg",
): Promise<Buffer> {
  await detectFileType(content, ["image/jpeg", "image/png"]);
  // The default, `warning`, refuses intact photos from some phone cameras.
  const image = sharp(content, { failOn: "error", limitInputPixels: false });

  const { width, height } = await image.metadata().catch(throwDamagedImageError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new TooLargeError(
      "image_too_large",
      `file must have at most 100 megapixels, received ${width}x${height}`,
    );
  }

  image
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });
  const output = outputType === "image/png" ? image.png() : image.jpeg({ quality: JPEG_QUALITY });
  return output.toBuffer().catch(throwDamagedImageError);
}

function throwDamagedImageError(): never {
  throw new UnsupportedFileError("file_damaged", "file is a truncated or corrupt image");
}
