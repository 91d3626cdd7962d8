import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { pressButton } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { EmployeeImportScreen } from "./EmployeeImportScreen";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

const NEW_ROW = {
  rowNumber: 2,
  fullName: "Noah Kim",
  email: null,
  groupName: null,
  status: "new",
  errors: [],
};
const INVALID_ROW = {
  ...NEW_ROW,
  rowNumber: 7,
  fullName: "Ivy Chen",
  status: "invalid",
  errors: ["email_duplicate"],
};

function setImportResult(values = {}) {
  server.setResponse("importEmployees", {
    newCount: 1,
    existingCount: 0,
    invalidCount: 0,
    newGroupNames: [],
    rows: [NEW_ROW],
    ...values,
  });
}

async function chooseFile() {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/crew.csv", name: "crew.csv", mimeType: "text/csv" }],
  });
  await renderScreen(EmployeeImportScreen, { role: "vendor_admin" });
  await pressButton("Choose a file");
}

it("previews the file with a dry run before it saves", async () => {
  setImportResult();
  await chooseFile();

  await pressButton("Import 1 employee");
  await screen.findByText("Previous screen");

  expect(server.listRequests("importEmployees")).toMatchObject([
    { body: expect.stringMatching(/name="dryRun"\s+true/) },
    { body: expect.stringMatching(/name="dryRun"\s+false/) },
  ]);
});

it("shows an invalid row's number and error", async () => {
  setImportResult({ invalidCount: 1, rows: [NEW_ROW, INVALID_ROW] });

  await chooseFile();

  expect(await screen.findByText("Row 7")).toBeOnTheScreen();
  expect(screen.getByText("An earlier row has this email.")).toBeOnTheScreen();
});

it("offers no import while a row is invalid", async () => {
  setImportResult({ invalidCount: 1, rows: [NEW_ROW, INVALID_ROW] });

  await chooseFile();
  await screen.findByText("1 row needs fixing");

  expect(screen.queryByRole("button", { name: /^Import/ })).not.toBeOnTheScreen();
});

it("says how to save a file that cannot be decoded", async () => {
  server.setError("importEmployees", 400, { code: "import_not_utf8" });

  await chooseFile();

  expect(await screen.findByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

it("shares the template as a CSV file", async () => {
  server.setResponse("getImportTemplate", "Name,Email,Group");
  await renderScreen(EmployeeImportScreen, { role: "vendor_admin" });

  await pressButton("Get the template");

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Gatewell-employees\.csv$/), {
      mimeType: "text/csv",
    }),
  );
});
