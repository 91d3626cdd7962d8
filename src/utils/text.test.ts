import { buildFileName, getInitials } from "./text";

it("skips punctuation in initials", () => {
  expect(getInitials('Ángel & "Sons"')).toBe("ÁS");
});

it("removes path characters from a file name", () => {
  expect(buildFileName("../Dock 2/North", "pdf")).toBe("Dock-2-North.pdf");
});
