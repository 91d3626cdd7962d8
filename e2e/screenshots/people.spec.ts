import { pressButtons } from "../support/buttons";
import { defineScenes } from "../support/defineScenes";
import { createNewEmployee, createNewVendorAdmin } from "../support/newUsers";
import { buildCsvFile, chooseFile } from "../support/uploads";
import { createVendorWithTwoFacilities } from "../support/vendorWithTwoFacilities";

const ROSTER_CSV = `Name,Email,Group
Jonas Weber,,Day crew
José Núñez,jose@example.com,Night crew
Amara Diallo,amara@example.com,Night crew
Wei Zhang,,Day crew
`;

function buildEmployeePath(search, screenPath = "employee-detail") {
  return async (vendorAdmin) => {
    const { items } = await vendorAdmin.api.get(`/employees?search=${search}`);
    return `/people/${screenPath}?employeeId=${items[0].id}`;
  };
}

function buildImportScene(name, content) {
  async function chooseImportFile(page) {
    await chooseFile(page, "Choose a file", buildCsvFile(content));
    await page.getByRole("button", { name: "Choose another file" }).waitFor();
  }
  return { name, user: "vendor", path: "/people/employee-import", prepare: chooseImportFile };
}

defineScenes("people", [
  { name: "list", user: "vendor", path: "/people", hasQuery: true, isMain: true },
  { name: "list-empty", user: createNewVendorAdmin, path: "/people" },
  { name: "list-menu", user: "vendor", path: "/people", prepare: pressButtons("More actions") },
  {
    name: "detail",
    user: "vendor",
    path: buildEmployeePath("Marisol"),
    hasQuery: true,
    isMain: true,
  },
  {
    name: "detail-menu",
    user: "vendor",
    path: buildEmployeePath("Jonas"),
    prepare: pressButtons("More actions"),
  },
  { name: "detail-rejected", user: "vendor", path: buildEmployeePath("Elena") },
  { name: "detail-new", user: createVendorWithTwoFacilities, path: buildEmployeePath("Ben") },
  {
    name: "detail-disabled",
    user: createVendorWithTwoFacilities,
    path: buildEmployeePath("Marisol"),
    prepare: pressButtons("More actions", /^Disable employee/, "Disable"),
  },
  {
    name: "facility-menu",
    user: "vendor",
    path: buildEmployeePath("Elena"),
    prepare: pressButtons(/^Harbor Tower/),
  },
  {
    name: "withdraw-sheet",
    user: "vendor",
    path: buildEmployeePath("Jonas"),
    prepare: pressButtons(/^Harbor Tower/, /^Withdraw/),
  },
  {
    name: "disable-sheet",
    user: "vendor",
    path: buildEmployeePath("Castellanos"),
    prepare: pressButtons("More actions", /^Disable employee/),
  },
  { name: "editor-new", user: "vendor", path: "/people/employee-editor" },
  {
    name: "editor-warnings",
    user: "vendor",
    path: buildEmployeePath("Marisol", "employee-editor"),
    prepare: async (page) => {
      await page.getByLabel("Full name").fill("Marisol Vega Ortiz");
      await page.getByLabel("Email (optional)").fill("marisol@example.com");
    },
    hasQuery: true,
  },
  { name: "groups", user: "vendor", path: "/people/groups", hasQuery: true },
  { name: "groups-empty", user: createNewVendorAdmin, path: "/people/groups" },
  {
    name: "group-sheet",
    user: "vendor",
    path: "/people/groups",
    prepare: pressButtons(/^Day crew/),
  },
  {
    name: "crew",
    user: createVendorWithTwoFacilities,
    path: "/people/crew-submission",
    prepare: async (page) => {
      await page.getByRole("radio", { name: "Harbor Tower" }).click();
      await page.getByRole("checkbox", { name: "Hana Sato" }).click();
    },
    hasQuery: true,
  },
  { name: "crew-empty", user: "vendor", path: "/people/crew-submission" },
  { name: "crew-no-facility", user: createNewVendorAdmin, path: "/people/crew-submission" },
  { name: "import", user: "vendor", path: "/people/employee-import", isMain: true },
  buildImportScene("import-preview", ROSTER_CSV),
  buildImportScene("import-invalid", `${ROSTER_CSV}Omar Aziz,omar.example.com,\n,lee@example.com,`),
  buildImportScene("import-refused", Buffer.from(ROSTER_CSV, "latin1")),
  { name: "profile", user: "employee", path: "/employee-home/employee-profile", hasQuery: true },
  {
    name: "profile-new",
    user: createNewEmployee,
    path: "/employee-home/employee-profile",
  },
  {
    name: "profile-name-sheet",
    user: "employee",
    path: "/employee-home/employee-profile",
    prepare: async (page) => {
      await page.getByRole("button", { name: "Change name" }).click();
      await page.getByLabel("Full name").fill("Marisol Vega Ortiz");
    },
  },
]);
