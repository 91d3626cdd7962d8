export const denyReasons = {
  photo_mismatch: "Photo doesn’t match",
  not_at_desk: "Not at the desk",
  not_expected: "Not expected today",
};
