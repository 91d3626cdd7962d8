import { describe, expect, it } from "vitest";
import openApi from "../../openapi.json" with { type: "json" };
import { ROLES } from "../../src/db/schema/memberships.js";
import { createApiClient } from "../support/apiClient.js";
import { createTenant } from "../support/fixtures/tenant.js";

/**
 * Each file in cases/ maps "METHOD /path" to an entry:
 * - `roles`: "public", "authenticated" or the allowed roles.
 * - `foreignRequests`: named functions `(own, foreign, role) => ({ params, query, body, file })`,
 *   each building a request that holds an ID of the tenant `foreign`.
 */
const authorizationTable = Object.assign(
  {},
  ...Object.values(import.meta.glob("./cases/*.ts", { eager: true, import: "cases" })),
);

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    route: `${method.toUpperCase()} ${path}`,
    operation,
  })),
);

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

function sendRequest(api, route, { params = {}, query = {}, body = {}, file } = {}) {
  const [method, pathTemplate] = route.split(" ");
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_match, name) => params[name] ?? UNKNOWN_ID);
  const request = api[method.toLowerCase()](path).query(query);
  if (file) return request.field(body).attach("file", file, "upload");
  return method === "GET" ? request : request.send(body);
}

function getMember(tenant, role) {
  return role === "vendor_admin" ? tenant.vendorAdmin : tenant[role];
}

function hasIdInput({ parameters, requestBody }) {
  return JSON.stringify([parameters, requestBody]).includes('"format":"uuid"');
}

it("has one table entry for every route of openapi.json", () => {
  expect(Object.keys(authorizationTable).sort()).toEqual(
    operations.map(({ route }) => route).sort(),
  );
});

it("has a foreign request for every route that takes an ID", () => {
  const uncoveredRoutes = operations
    .filter(
      ({ route, operation }) =>
        hasIdInput(operation) && !authorizationTable[route]?.foreignRequests,
    )
    .map(({ route }) => route);

  expect(uncoveredRoutes).toEqual([]);
});

describe.each(Object.entries(authorizationTable))(
  "%s",
  (route, { roles, foreignRequests = {} }) => {
    const allowedRoles = Array.isArray(roles) ? roles : ROLES;

    it(roles === "public" ? "needs no token" : "returns 401 without a token", async () => {
      const response = await sendRequest(createApiClient(), route);

      expect(response.status === 401).toBe(roles !== "public");
    });

    it.each(ROLES.filter((role) => !allowedRoles.includes(role)))(
      "returns 403 for %s",
      async (role) => {
        const tenant = await createTenant();

        const response = await sendRequest(getMember(tenant, role).api, route);

        expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
      },
    );

    for (const [recordName, buildRequest] of Object.entries(foreignRequests)) {
      it.each(allowedRoles)(
        `returns 404 to %s for another tenant's ${recordName}`,
        async (role) => {
          const [own, foreign] = await Promise.all([createTenant(), createTenant()]);
          const request = await buildRequest(own, foreign, role);

          const response = await sendRequest(getMember(own, role).api, route, request);

          expect(response.status, response.text).toBe(404);
        },
      );
    }
  },
);
