import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ApiError } from "../api/ApiError";
import type { PickedFile } from "./filePicker";
import { getFileSize } from "./localFiles";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_IMAGE_SIDE_PX = 2600;
const JPEG_QUALITY = 0.85;

const TOO_LARGE_ERROR: ApiError = {
  status: null,
  code: "file_too_large",
  message: `file must be at most ${MAX_FILE_BYTES} bytes`,
};

/** Converts a photo to a JPEG of bounded size, then checks the size. Rejects with an ApiError. */
export async function prepareUploadFile(pickedFile: PickedFile): Promise<PickedFile> {
  const file = (await needsEncoding(pickedFile)) ? await encodeJpeg(pickedFile) : pickedFile;
  if ((await getFileSize(file)) > MAX_FILE_BYTES) throw TOO_LARGE_ERROR;
  return file;
}

async function needsEncoding(file: PickedFile): Promise<boolean> {
  // JPEG would turn the transparent parts of a PNG black.
  if (file.mimeType === "image/png") return (await getFileSize(file)) > MAX_FILE_BYTES;
  // Includes image/jpeg, with which iOS sometimes labels HEIC.
  return file.mimeType.startsWith("image/");
}

async function encodeJpeg({ uri, name }: PickedFile): Promise<PickedFile> {
  try {
    const context = ImageManipulator.manipulate(uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > MAX_IMAGE_SIDE_PX) {
      context.resize(width > height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX });
    }

    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: jpeg.uri, name: name.replace(/(\.\w+)?$/, ".jpg"), mimeType: "image/jpeg" };
  } catch (error) {
    throw {
      status: null,
      code: "unsupported_file_type",
      message: String(error),
    } satisfies ApiError;
  }
}
