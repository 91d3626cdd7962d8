import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { portraits } from "../../src/db/schema/employees.js";
import { createEmployee, uploadPortrait } from "../support/fixtures/employees.js";
import { createLobbyStaffMember } from "../support/fixtures/facilities.js";
import { SAMPLE_JPEG } from "../support/fixtures/images.js";
import { createTenant } from "../support/fixtures/tenant.js";
import { createVisit } from "../support/fixtures/visits.js";
import { listRows } from "../support/rows.js";
import { fileGateway, runPendingJobs } from "../support/testServer.js";

async function readServedMetadata(member, portraitId, size) {
  const response = await member.api.get(`/portraits/${portraitId}`).query({ size });
  return sharp(response.body).metadata();
}

describe("uploading", () => {
  it("serves a 400×300 JPEG with EXIF orientation 6 as 300×400 without metadata", async () => {
    const { employee } = await createTenant();
    const content = await sharp(SAMPLE_JPEG)
      .resize(400, 300)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { body } = await uploadPortrait(employee, { content });

    const { width, height, exif } = await readServedMetadata(employee, body.portraitId, "full");

    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  it("creates a thumbnail", async () => {
    const { employee } = await createTenant();
    const content = await sharp(SAMPLE_JPEG).resize(800, 800).toBuffer();
    const { body } = await uploadPortrait(employee, { content });

    const metadata = await readServedMetadata(employee, body.portraitId, "thumbnail");

    expect(metadata.width).toBe(256);
  });

  it("returns an approved employee to pending", async () => {
    const { employee } = await createTenant();

    const response = await uploadPortrait(employee);

    expect(response.body.status).toBe("pending");
  });

  it("keeps a newer portrait when an earlier upload is retried", async () => {
    const { employee } = await createTenant();
    const id = randomUUID();
    await uploadPortrait(employee, { id });
    const newerUpload = await uploadPortrait(employee);

    const retry = await uploadPortrait(employee, { id });

    expect(retry).toMatchObject({ status: 200, body: { portraitId: newerUpload.body.portraitId } });
  });

  it("returns 415 for a file that is not an image", async () => {
    const { employee } = await createTenant();

    const response = await uploadPortrait(employee, { content: Buffer.from("%PDF-1.7") });

    expect(response.status).toBe(415);
  });
});

describe("serving", () => {
  it("shows security a submitted employee's portrait", async () => {
    const { security, employee } = await createTenant();

    const response = await security.api.get(`/portraits/${employee.portraitId}`);

    expect(response).toMatchObject({ status: 200, type: "image/jpeg" });
  });

  it.each(["admin", "security", "employee"])(
    "hides the portrait of another, unsubmitted employee from %s",
    async (role) => {
      const tenant = await createTenant();
      const { portraitId } = await createEmployee(tenant.vendor);

      const response = await tenant[role].api.get(`/portraits/${portraitId}`);

      expect(response.status).toBe(404);
    },
  );

  it("shows security the portrait on an unsubmitted employee's alarm", async () => {
    const { security, vendor, location } = await createTenant();
    const visit = await createVisit(await createEmployee(vendor), location, { state: "alarm" });

    const response = await security.api.get(`/portraits/${visit.portraitId}`);

    expect(response.status).toBe(200);
  });

  it("hides the portrait on an alarm from an officer limited to another location", async () => {
    const { facility, vendor, location } = await createTenant();
    const officer = await createLobbyStaffMember(facility, "security");
    const visit = await createVisit(await createEmployee(vendor), location, { state: "alarm" });

    const response = await officer.api.get(`/portraits/${visit.portraitId}`);

    expect(response.status).toBe(404);
  });
});

describe("deleting", () => {
  it("returns the employee to pending, without a portrait", async () => {
    const { employee } = await createTenant();

    const response = await employee.api.delete(`/employees/${employee.id}/portrait`);

    expect(response.body).toMatchObject({ portraitId: null, status: "pending" });
  });

  it("deletes the file", async () => {
    const { employee } = await createTenant();
    const [{ filePath }] = await listRows(portraits);

    await employee.api.delete(`/employees/${employee.id}/portrait`);
    await runPendingJobs();

    await expect(fileGateway.readFile(filePath)).rejects.toThrow();
  });

  it("keeps the portrait that a visit shows", async () => {
    const { security, employee, location } = await createTenant();
    const visit = await createVisit(employee, location);
    await employee.api.delete(`/employees/${employee.id}/portrait`);

    const response = await security.api.get(`/portraits/${visit.portraitId}`);

    expect(response.status).toBe(200);
  });
});
