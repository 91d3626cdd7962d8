import { i18n } from "../i18n/i18n";
import { describeFailure } from "./describeFailure";

it.each([
  [
    { code: "vendor_not_approved", approvalStatus: "not_submitted" },
    { title: "Company not approved", detail: "The company hasn’t joined this facility" },
  ],
  [
    { code: "document_not_approved", documentType: "photo_id", approvalStatus: "rejected" },
    { title: "Photo ID not approved", detail: "Rejected by the facility" },
  ],
  [
    { code: "document_expired", documentType: "general_liability", expiresOn: "2027-01-06" },
    { title: "General liability expired", detail: "Ended Jan 6, 2027" },
  ],
  [
    { code: "outside_access_window", allowedHours: [] },
    { title: "Outside access hours", detail: "No access hours are set" },
  ],
])("describes %j", (failure, expectedDescription) => {
  expect(describeFailure(failure)).toEqual(expectedDescription);
});

it("says when a night shift that has not begun starts", () => {
  const nightShift = {
    days: [0, 1, 2, 3, 4, 5, 6],
    startTime: "22:00",
    endTime: "06:00",
    fromDate: "2027-01-08",
  };

  const { detail } = describeFailure({ code: "outside_access_window", allowedHours: [nightShift] });

  expect(detail).toMatch(/^Allowed every day, 10\sPM – 6\sAM, starting Jan 8 at 10\sPM$/);
});

it("uses the reader's language", async () => {
  await i18n.changeLanguage("es");

  expect(describeFailure({ code: "vendor_suspended" }).title).toBe("Empresa suspendida");
});
