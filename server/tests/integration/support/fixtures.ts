import { expect } from "vitest";
import { createTenant } from "../../support/fixtures/tenant.js";
import { database } from "../../support/testServer.js";
import { connectMember } from "./serverProcess.js";

/** A tenant whose members send their requests to `server`. */
export async function createConnectedTenant(server) {
  const tenant = await createTenant({ insurance: { expiresOn: "2999-12-31" } });
  for (const memberName of ["admin", "security", "vendorAdmin", "employee"]) {
    tenant[memberName] = connectMember(server, tenant[memberName]);
  }
  return tenant;
}

/** Returns the code that any of `servers` mails to `email`. */
export async function requestSignInCode(servers, email) {
  await servers[0].api.post("/auth/request-code").send({ email });
  const findMessage = () => listMessages(servers).find(({ to }) => to === email);
  await expect.poll(findMessage).toBeDefined();
  return findMessage().subject.match(/\d{6}/)[0];
}

export function listMessages(servers) {
  return servers.flatMap(({ mailServer }) => mailServer.messages);
}

/** Waits until every job has finished, apart from the delayed deletions of pending files. */
export async function waitForEmptyJobQueue() {
  const query = `
    select * from graphile_worker.jobs
    where task_identifier <> 'delete_file' and (attempts < max_attempts or locked_by is not null)
  `;
  await expect.poll(async () => (await database.execute(query)).rows).toEqual([]);
}
