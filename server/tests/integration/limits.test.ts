import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request as createRequest } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from "vitest";
import { uploadCertificate } from "../support/fixtures/documents.js";
import { buildWorkbook, importFile } from "../support/fixtures/employeeImport.js";
import { createImage, SAMPLE_JPEG } from "../support/fixtures/images.js";
import { createPdf } from "../support/fixtures/pdfs.js";
import { createConnectedTenant } from "./support/fixtures.js";
import { spawnServerProcess } from "./support/serverProcess.js";

const MIB = 1024 * 1024;
const MAX_MEMORY_GROWTH_BYTES = 150 * MIB;
const JSON_BODY = { contentType: "application/json", prefix: "{" };
const MULTIPART_BODY = {
  contentType: "multipart/form-data; boundary=b",
  prefix: '--b\r\nContent-Disposition: form-data; name="file"; filename="scan.jpg"\r\n\r\n',
};

let server;
let tenant;

beforeAll(async () => {
  server = await spawnServerProcess();
});
afterAll(() => server.stop());
beforeEach(async () => {
  tenant = await createConnectedTenant(server);
});

/** Linux only: the highest resident set size that the process has had. */
function readPeakMemoryBytes() {
  const status = readFileSync(`/proc/${server.pid}/status`, "utf8");
  return Number(status.match(/VmHWM:\s*(\d+) kB/)[1]) * 1024;
}

function uploadContent(content, fileName = "scan.jpg") {
  return uploadCertificate(tenant, { content, fileName });
}

function postReport(values) {
  return tenant.admin.api.post("/reports").send({ name: "Hours", period: "weekly", ...values });
}

function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

/** Starts a POST /documents and leaves its body open. */
function startUpload({ contentType, prefix }, headers = {}) {
  const request = createRequest(`${server.url}/documents`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${tenant.vendorAdmin.token}`,
      "Content-Type": contentType,
      ...headers,
    },
  });
  onTestFinished(() => void request.destroy());
  request.write(prefix);

  const response = once(request, "response").then(async ([message]) => ({
    status: message.statusCode,
    body: await json(message),
  }));
  return { request, response };
}

function sendChunkedBody(bodyFormat, sizeMib) {
  const { request, response } = startUpload(bodyFormat);
  Readable.from(Array(sizeMib).fill(Buffer.alloc(MIB))).pipe(request);
  return response;
}

const REFUSALS = [
  ["a file of 10 MiB and 1 byte", 413, "10 MB", () => uploadContent(Buffer.alloc(10 * MIB + 1))],
  [
    "an image of 121 megapixels",
    413,
    "100 megapixels",
    async () => uploadContent(await createImage(11_000, 11_000).png().toBuffer()),
  ],
  ["a chunked file of 500 MiB", 413, "10 MB", () => sendChunkedBody(MULTIPART_BODY, 500)],
  ["a chunked JSON body of 500 MiB", 413, "100 KB", () => sendChunkedBody(JSON_BODY, 500)],
  [
    "a form field with array index 4000000000",
    400,
    "index",
    () => uploadCertificate(tenant, { "facilityIds[4000000000]": "a" }),
  ],
  ["a name of 201 characters", 400, "200", () => postReport({ name: "n".repeat(201) })],
  [
    "a reason of 501 characters",
    400,
    "500",
    () =>
      tenant.admin.api
        .patch(`/vendors/${tenant.vendor.id}/access`)
        .send({ status: "denied", reason: "r".repeat(501) }),
  ],
  ["a page size of 101", 400, "100", () => tenant.admin.api.get("/visits?limit=101")],
  [
    "21 report recipients",
    400,
    "20",
    () => postReport({ recipients: buildList(21, (index) => `${index}@example.com`) }),
  ],
  [
    "a report of 367 days",
    400,
    "366",
    () => postReport({ period: "custom", fromDate: "2026-01-01", toDate: "2027-01-02" }),
  ],
  [
    "an import of 1,000,000 rows",
    413,
    "5000",
    () => importFile(tenant.vendorAdmin, `Name\n${"Ana Ruiz\n".repeat(1_000_000)}`),
  ],
  [
    "a workbook of 17 billion cells",
    413,
    "cells",
    () => importFile(tenant.vendorAdmin, buildWorkbook({ A1: "Name", XFD1048576: "Ana" })),
  ],
  ["a truncated JPEG", 415, "truncated", () => uploadContent(SAMPLE_JPEG.subarray(0, 200))],
  [
    "a truncated PDF",
    415,
    "truncated",
    async () => uploadContent((await createPdf()).subarray(0, 400), "scan.pdf"),
  ],
  [
    "text named scan.pdf",
    415,
    "application/pdf",
    () => uploadContent(Buffer.from("Certificate"), "scan.pdf"),
  ],
];

it.each(REFUSALS)(
  "refuses %s with %i, naming %s, in bounded memory",
  async (_input, status, expectedText, sendRequest) => {
    const initialPeakBytes = readPeakMemoryBytes();

    const response = await sendRequest();

    expect(response).toMatchObject({
      status,
      body: { message: expect.stringContaining(expectedText) },
    });
    expect(readPeakMemoryBytes() - initialPeakBytes).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
  },
);

it.each([
  ["file_too_large", MULTIPART_BODY],
  ["body_too_large", JSON_BODY],
])("responds with %s before it receives a declared body of 1 GiB", async (code, bodyFormat) => {
  const { response } = startUpload(bodyFormat, { "Content-Length": 1024 * MIB });

  expect(await response).toMatchObject({ status: 413, body: { code } });
});
