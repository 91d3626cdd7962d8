import { fileTypeFromBuffer } from "file-type";
import { UnsupportedFileError } from "../../errors.js";

/** The MIME type that the bytes of `content` have. A file's name and declared type are ignored. */
export async function detectFileType<MimeType extends string>(
  content: Buffer,
  allowedTypes: readonly MimeType[],
): Promise<MimeType> {
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const mimeType = allowedTypes.find((allowedType) => allowedType === fileType?.mime);
  if (!mimeType) {
    throw new UnsupportedFileError(
      "unsupported_file_type",
      `file must be ${allowedTypes.join(" or ")}, received ${fileType?.mime ?? "an unknown type"}`,
    );
  }
  return mimeType;
}
