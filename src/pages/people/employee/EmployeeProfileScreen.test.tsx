import { screen } from "@testing-library/react-native";
import { buildEmployee, buildEmployeeFacility } from "../../../../dev/records/employees";
import { fillField, pressButton, waitForRequest } from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { EmployeeProfileScreen } from "./EmployeeProfileScreen";

function renderProfile(values = {}) {
  server.setResponse("getEmployee", buildEmployee(values));
  return renderScreen(EmployeeProfileScreen, { role: "employee" });
}

async function typeNewName(fullName) {
  await pressButton(/Change name/);
  await fillField("Full name", fullName);
}

it("saves only the name", async () => {
  await renderProfile();

  await typeNewName("Marisol Ortiz");
  await pressButton("Save");

  expect((await waitForRequest("updateEmployee")).body).toEqual({ fullName: "Marisol Ortiz" });
});

it("names the facilities that must approve a new name", async () => {
  await renderProfile({ facilities: [buildEmployeeFacility({ name: "Harbor Tower" })] });

  await typeNewName("Marisol Ortiz");

  expect(await screen.findByText(/paused at Harbor Tower/)).toBeOnTheScreen();
});

it("gives no warning when no facility has decided yet", async () => {
  await renderProfile({ facilities: [buildEmployeeFacility({ status: "pending" })] });

  await typeNewName("Marisol Ortiz");

  expect(screen.queryByText("A new name needs a new approval")).not.toBeOnTheScreen();
});

it("opens the camera for a missing portrait", async () => {
  const { onNavigate } = await renderProfile({ portraitId: null });

  await pressButton("Add portrait");

  expect(onNavigate).toHaveBeenCalledWith("PortraitCapture", { employeeId: "employee-1" });
});
