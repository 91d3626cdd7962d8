import supertest from "supertest";
import { serverUrl } from "./testServer.js";

/** A supertest agent that sends the given credentials with every request. */
export function createApiClient(
  { token, membershipId }: { token?: string; membershipId?: string } = {},
  baseUrl = serverUrl,
) {
  const agent = supertest.agent(baseUrl);
  if (token) agent.set("Authorization", `Bearer ${token}`);
  if (membershipId) agent.set("X-Membership-Id", membershipId);
  return agent;
}
