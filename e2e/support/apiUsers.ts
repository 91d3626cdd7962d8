import { randomBytes } from "node:crypto";
import { API_URL } from "./environment";
import { takeSignInCode } from "./mailbox";

export function generateEmail(prefix: string) {
  return `${prefix}.${randomBytes(3).toString("hex")}@example.com`;
}

/** Each method takes `(path, body)`, resolves with the JSON response and rejects on an error status. */
export function createApi(token?: string) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: (path) => sendRequest("GET", path),
    post: (path, body) => sendRequest("POST", path, body),
    put: (path, body) => sendRequest("PUT", path, body),
    patch: (path, body) => sendRequest("PATCH", path, body),
    delete: (path) => sendRequest("DELETE", path),
  };
}

/** Signs in through the API with the mailed code. Pass the result to `openApp`. */
export async function signInUser(email: string, fullName?: string) {
  await createApi().post("/auth/request-code", { email });
  const { token } = await createApi().post("/auth/verify", {
    email,
    code: await takeSignInCode(email),
  });
  const api = createApi(token);
  if (fullName) await api.patch("/me", { fullName });
  return { email, token, api };
}
