import { File } from "expo-file-system";
import { createPickedFile, stubImageEncoder } from "../../dev/testing/uploads";
import { prepareUploadFile } from "./prepareUploadFile";

const OVERSIZED_CONTENT = new Uint8Array(10 * 1024 * 1024 + 1);

it.each(["image/heic", "image/jpeg"])("re-encodes a HEIC photo labelled %s", async (mimeType) => {
  stubImageEncoder();

  const file = await prepareUploadFile(createPickedFile({ name: "IMG_1.HEIC", mimeType }));

  expect(file).toMatchObject({ name: "IMG_1.jpg", mimeType: "image/jpeg" });
  expect(new File(file.uri).textSync()).toBe("jpeg content");
});

it("downscales an oversized photo before checking its size", async () => {
  const resize = stubImageEncoder({ width: 6000, height: 8000 });

  await prepareUploadFile(createPickedFile({ mimeType: "image/jpeg", content: OVERSIZED_CONTENT }));

  expect(resize).toHaveBeenCalledWith({ height: 2600 });
});

it("leaves a small PNG unchanged", async () => {
  const file = createPickedFile({ name: "scan.png", mimeType: "image/png" });

  expect(await prepareUploadFile(file)).toEqual(file);
});

it("refuses a PDF of more than 10 MiB", async () => {
  const file = createPickedFile({ content: OVERSIZED_CONTENT });

  await expect(prepareUploadFile(file)).rejects.toMatchObject({ code: "file_too_large" });
});
