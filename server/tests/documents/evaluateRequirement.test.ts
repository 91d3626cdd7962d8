import { expect, it } from "vitest";
import { evaluateRequirement } from "../../src/modules/documents/evaluateRequirement.js";

const TODAY = "2027-06-25";

function buildDocument(values) {
  return { status: "approved", issuedOn: null, expiresOn: null, ...values };
}

it.each([
  [{}, "valid"],
  [{ issuedOn: TODAY }, "valid"],
  [{ expiresOn: TODAY }, "valid"],
  [{ issuedOn: "2027-06-26" }, "not_yet_valid"],
  [{ expiresOn: "2027-06-24" }, "expired"],
  [{ status: "submitted" }, "submitted"],
  [{ status: "rejected" }, "rejected"],
])("evaluates the document %j as %s", (values, expectedStatus) => {
  expect(evaluateRequirement([buildDocument(values)], TODAY).status).toBe(expectedStatus);
});

it("reports a requirement without documents as missing", () => {
  expect(evaluateRequirement([], TODAY)).toEqual({ status: "missing", document: null });
});

it("is met by the current certificate while its renewal has not started", () => {
  const currentCertificate = buildDocument({ expiresOn: "2027-06-30" });
  const renewal = buildDocument({ issuedOn: "2027-07-01", expiresOn: "2028-06-30" });

  expect(evaluateRequirement([renewal, currentCertificate], TODAY)).toEqual({
    status: "valid",
    document: currentCertificate,
  });
});
