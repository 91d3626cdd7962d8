import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { enqueueUpload } from "../../src/redux/queue/queueThunks";

/** Writes a file to the cache directory, as a picker does. */
export function createPickedFile({
  name = "certificate.pdf",
  mimeType = "application/pdf",
  content = "PDF content",
} = {}) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return { uri: file.uri, name, mimeType };
}

/** Requires `jest.mock("expo-document-picker")`. */
export function stubFilePicker(values) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [createPickedFile(values)] });
}

/** Makes every image decode with `size`. Returns the mock of `resize`. */
export function stubImageEncoder(size = { width: 1200, height: 900 }) {
  const resize = jest.fn();
  const saveAsync = async ({ format }) =>
    createPickedFile({ name: "encoded", content: `${format} content` });
  jest
    .spyOn(ImageManipulator, "manipulate")
    .mockReturnValue({ resize, renderAsync: async () => ({ ...size, saveAsync }) });
  return resize;
}

export function enqueueCertificate(store, file = createPickedFile()) {
  const fields = {
    ownerType: "vendor",
    type: "general_liability",
    expiresOn: "2099-12-31",
    facilityIds: ["facility-1"],
  };
  return store.dispatch(enqueueUpload({ kind: "document", ownerId: "vendor-1", fields }, file));
}

/** The fields of a received multipart request, with `file` as `{ name, type, content }`. */
export function parseUpload({ body }) {
  const [, name, type, content] = body.match(/filename="(.*)"\r\nContent-Type: (.*)\r\n\r\n(.*)/);
  const fields = { file: { name, type, content } };
  for (const [, fieldName, value] of body.matchAll(/ name="(\w+)"\r\n\r\n(.*)/g)) {
    fields[fieldName] = fieldName in fields ? [fields[fieldName], value].flat() : value;
  }
  return fields;
}
