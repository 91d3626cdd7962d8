import { writeFile } from "node:fs/promises";
import path from "node:path";
import { toBuffer as drawQrCode } from "qrcode";
import sharp from "sharp";
import { OUTPUT_DIRECTORY } from "./environment";

export const CAMERA_VIDEO_PATH = path.join(OUTPUT_DIRECTORY, "camera.y4m");

/** Context options for `openApp`. */
export const CAMERA_ALLOWED = { permissions: ["camera"] };

const WIDTH = 640;
const HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

/** Makes Chromium's camera show `image` in grayscale, from the next time that a page opens it. */
export async function setCameraImage(image: Buffer) {
  const luma = await sharp(image)
    .flatten({ background: "white" })
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "white" })
    .extractChannel("green")
    .raw()
    .toBuffer();
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(CAMERA_VIDEO_PATH, Buffer.concat([Buffer.from(header), luma, chroma]));
}

/** Makes Chromium's camera show a QR code that holds `text`. */
export async function setCameraQrCode(text: string) {
  await setCameraImage(await drawQrCode(text, { margin: 45, scale: 8 }));
}
