import { afterAll, beforeAll, expect, it } from "vitest";
import { createConnectedTenant } from "../support/fixtures.js";
import { spawnServerProcess } from "../support/serverProcess.js";
import { listInvalidValues } from "./invalidValues.js";
import { listFields, operations, sendInput } from "./operations.js";
import { buildValidValue, createKnownValues } from "./validInput.js";

let server;

beforeAll(async () => {
  server = await spawnServerProcess();
});
afterAll(() => server.stop());

function listInputFields({ inputSchema }) {
  // The first key names the part of the request: params, query or body.
  return listFields(inputSchema).filter(({ keys }) => keys.length > 1);
}

/** Requests that are valid except for the value of `field`. */
function buildInputs({ inputSchema }, knownValues, field, fieldIndex) {
  const { keys } = field;
  const buildInput = () => buildValidValue(inputSchema, knownValues, keys);
  const getParent = (input) => keys.slice(0, -1).reduce((parent, key) => parent[key], input);

  return listInvalidValues(field, getParent(buildInput())[keys.at(-1)], fieldIndex).map((value) => {
    const input = buildInput();
    getParent(input)[keys.at(-1)] = value;
    return { input, label: `${keys.join(".")} = ${JSON.stringify(value).slice(0, 80)}` };
  });
}

const cases = operations
  .filter((operation) => listInputFields(operation).length > 0)
  .flatMap((operation) => operation.roles.map((role) => [operation.route, role, operation]));

it.each(cases)(
  "%s never responds with 5xx to an invalid value from %s",
  async (_route, role, operation) => {
    const tenant = await createConnectedTenant(server);
    const knownValues = await createKnownValues(tenant, operation.path);
    const { api } = tenant[role] ?? tenant.vendorAdmin;

    for (const [fieldIndex, field] of listInputFields(operation).entries()) {
      await Promise.all(
        buildInputs(operation, knownValues, field, fieldIndex).map(async ({ input, label }) => {
          const { status } = await sendInput(api, operation, input);
          expect.soft(status, label).toBeLessThan(500);
        }),
      );
    }
  },
);
