import openApi from "../../../openapi.json" with { type: "json" };

/** Follows a reference, and takes the first alternative of a union. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(openApi.components.schemas[schema.$ref.split("/").at(-1)]);
  const alternatives = schema.anyOf ?? schema.oneOf;
  return alternatives ? resolveSchema(alternatives[0]) : schema;
}

function buildParameterSchema(parameters, location) {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return {
    type: "object",
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter(({ required }) => required).map(({ name }) => name),
  };
}

function describeOperation(path, method, { description, parameters = [], requestBody }) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const properties = {
    params: buildParameterSchema(parameters, "path"),
    query: buildParameterSchema(parameters, "query"),
    ...(content && { body: content.schema }),
  };
  return {
    route: `${method.toUpperCase()} ${path}`,
    method,
    path,
    roles: description.replace("Roles: ", "").split(", "),
    isMultipart: contentType === "multipart/form-data",
    /** The schema of `{ params, query, body }`. */
    inputSchema: { type: "object", properties, required: Object.keys(properties) },
  };
}

/** Every value nested in `parentSchema`, as `{ keys, schema }`; `keys` is its path from the root. */
export function listFields(parentSchema, parentKeys = []) {
  const { properties = {}, items } = resolveSchema(parentSchema);
  return (items ? [[0, items]] : Object.entries(properties)).flatMap(([key, schema]) => {
    const keys = [...parentKeys, key];
    return [{ keys, schema: resolveSchema(schema) }, ...listFields(schema, keys)];
  });
}

export const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => describeOperation(path, method, operation)),
);

function formatValue(value) {
  return (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed();
}

/** An array becomes a repeated field. */
function listTextFields(values) {
  return Object.entries(values).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, formatValue(item)]),
  );
}

export function sendInput(api, { method, path, isMultipart }, { params, query, body }) {
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(formatValue(params[name])),
  );
  const request = api[method](`${url}?${new URLSearchParams(listTextFields(query))}`);
  if (body === undefined) return request;
  if (!isMultipart) return request.type("json").send(JSON.stringify(body));

  const { file, ...fields } = body;
  for (const [name, text] of listTextFields(fields)) request.field(name, text);
  return request.attach(
    "file",
    Buffer.isBuffer(file) ? file : Buffer.from(formatValue(file)),
    "upload",
  );
}
