import { degrees, rgb } from "pdf-lib";
import sharp from "sharp";
import { expect, it, vi } from "vitest";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { createImage } from "../support/fixtures/images.js";
import { createPasswordProtectedPdf, createPdf } from "../support/fixtures/pdfs.js";
import { createVendor } from "../support/fixtures/vendors.js";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

async function uploadFile(content: Buffer, fileName?: string) {
  return uploadCertificate(await createVendor(), { content, fileName });
}

/** Uploads `content` and requests one of its pages. */
async function requestPage(content: Buffer, pageNumber = 1) {
  const tenant = await createVendor();
  const { body: document } = await uploadCertificate(tenant, { content });
  return tenant.vendorAdmin.api.get(`/documents/${document.id}/pages/${pageNumber}`);
}

function truncateFile(content: Buffer) {
  return content.subarray(0, content.length * 0.7);
}

it("serves a 400x300 JPEG with EXIF orientation 6 as 300x400 without metadata", async () => {
  const content = await createImage(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const metadata = await sharp((await requestPage(content)).body).metadata();

  expect(metadata).toMatchObject({ width: 300, height: 400 });
  expect(metadata.exif).toBeUndefined();
});

it("takes the type and extension from the bytes", async () => {
  const response = await uploadFile(await createImage(40, 30).png().toBuffer(), "Póliza.pdf");

  expect(response.body).toMatchObject({ mimeType: "image/png", fileName: "Póliza.png" });
});

it.each([
  ["P%C3%B3liza%202027.pdf", "Póliza 2027.pdf"],
  ["100%.pdf", "100%.pdf"],
  ["%00.pdf", "document.pdf"],
])("stores the file name %s as %s", async (fileName, expected) => {
  const response = await uploadFile(await createPdf(), fileName);

  expect(response.body.fileName).toBe(expected);
});

it.each([
  ["HTML", async () => Buffer.from("<html><body>Certificate</body></html>")],
  ["a GIF", () => createImage(40, 30).gif().toBuffer()],
  ["an empty file", async () => Buffer.alloc(0)],
])("refuses %s named as a PDF", async (_description, createContent) => {
  const response = await uploadFile(await createContent(), "certificate.pdf");

  expect(response).toMatchObject({ status: 415, body: { code: "unsupported_file_type" } });
});

it.each([
  ["JPEG", () => createImage(800, 600).jpeg().toBuffer()],
  ["PNG", () => createImage(800, 600).png().toBuffer()],
  ["PDF", () => createPdf()],
])("refuses a truncated %s", async (_format, createContent) => {
  const response = await uploadFile(truncateFile(await createContent()));

  expect(response).toMatchObject({ status: 415, body: { code: "file_damaged" } });
});

it("refuses a PDF without a valid structure", async () => {
  const response = await uploadFile(Buffer.from("%PDF-1.7\ncorrupt\n%%EOF"));

  expect(response).toMatchObject({ status: 415, body: { code: "file_damaged" } });
});

it("refuses a password-protected PDF", async () => {
  const response = await uploadFile(await createPasswordProtectedPdf());

  expect(response).toMatchObject({ status: 415, body: { code: "pdf_password_protected" } });
});

it("accepts a file of exactly 10 MiB", async () => {
  const response = await uploadFile(Buffer.concat([await createPdf()], MAX_FILE_BYTES));

  expect(response.status).toBe(201);
});

it("refuses a file of 10 MiB and one byte", async () => {
  const response = await uploadFile(Buffer.concat([await createPdf()], MAX_FILE_BYTES + 1));

  expect(response).toMatchObject({ status: 413, body: { code: "file_too_large" } });
});

it("refuses an image of more than 100 megapixels", async () => {
  const response = await uploadFile(await createImage(10_001, 10_000).png().toBuffer());

  expect(response).toMatchObject({ status: 413, body: { code: "image_too_large" } });
});

it("renders the requested page of a PDF in its colors", async () => {
  const content = await createPdf((pdf) => {
    pdf.addPage();
    pdf.addPage([100, 100]).drawRectangle({ width: 100, height: 100, color: rgb(1, 0, 0) });
  });

  const { dominant } = await sharp((await requestPage(content, 2)).body).stats();

  expect(dominant).toEqual({ r: 248, g: 8, b: 8 });
});

it("returns 404 for a page after the last", async () => {
  expect((await requestPage(await createPdf(), 2)).status).toBe(404);
});

it("renders the value of a form field", async () => {
  const content = await createPdf((pdf) => {
    const field = pdf.getForm().createTextField("insured");
    field.setText("Brightline");
    field.addToPage(pdf.addPage([200, 50]), { borderWidth: 0 });
  });

  const { channels } = await sharp((await requestPage(content)).body).stats();

  expect(channels[0].min).toBeLessThan(50);
});

it("renders a rotated page upright", async () => {
  const content = await createPdf((pdf) => pdf.addPage([612, 792]).setRotation(degrees(90)));

  const metadata = await sharp((await requestPage(content)).body).metadata();

  expect(metadata).toMatchObject({ width: 2200, height: 1700 });
});

it("bounds the rendered size of a 200-inch page", async () => {
  const content = await createPdf((pdf) => pdf.addPage([14_400, 14_400]));

  const metadata = await sharp((await requestPage(content)).body).metadata();

  expect(metadata).toMatchObject({ width: 2200, height: 2200 });
});

it("returns 503 when reading a PDF exceeds the timeout", async () => {
  vi.spyOn(AbortSignal, "timeout").mockReturnValueOnce(AbortSignal.abort());

  const response = await uploadFile(await createPdf());

  expect(response).toMatchObject({ status: 503, body: { code: "unavailable" } });
});
