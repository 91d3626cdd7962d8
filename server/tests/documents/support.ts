import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString } from "pdf-lib";
import sharp from "sharp";
import { createFacility } from "../support/fixtures/facilities.js";
import { SAMPLE_JPEG } from "../support/fixtures/images.js";
import { linkVendor } from "../support/fixtures/vendors.js";

/** Uploads a general liability certificate as the vendor admin. An undefined field is left out. */
export function uploadCertificate(
  { vendor, vendorAdmin },
  { content = SAMPLE_JPEG, fileName = "scan.jpg", ...values } = {},
) {
  const fields = {
    ownerType: "vendor",
    ownerId: vendor.id,
    type: "general_liability",
    expiresOn: "2027-12-31",
    ...values,
  };
  return vendorAdmin.api
    .post("/documents")
    .field(Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)))
    .attach("file", content, fileName);
}

export async function joinSecondFacility(vendor, values = {}) {
  const second = await createFacility({ name: "Westgate Mall", ...values });
  await linkVendor(second.facility, vendor);
  return second;
}

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "gray" } });
}

export async function createPdf(fillPdf = (pdf) => pdf.addPage()) {
  const pdf = await PDFDocument.create();
  fillPdf(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** Has an encryption dictionary that the empty password does not match. */
export function createPasswordProtectedPdf() {
  return createPdf((pdf) => {
    pdf.addPage();
    const hash = PDFHexString.of(createHash("sha256").update("secret").digest("hex"));
    pdf.context.trailerInfo.Encrypt = pdf.context.register(
      pdf.context.obj({ Filter: "Standard", V: 1, R: 2, P: -4, O: hash, U: hash }),
    );
  });
}
