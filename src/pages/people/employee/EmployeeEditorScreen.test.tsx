import { screen } from "@testing-library/react-native";
import { buildEmployee, buildGroup } from "../../../../dev/records/employees";
import { buildPage } from "../../../../dev/records/page";
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from "../../../../dev/testing/interactions";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { server } from "../../../../dev/testing/server";
import { EmployeeEditorScreen } from "./EmployeeEditorScreen";

function renderEditor(employee) {
  server.setResponse("listGroups", buildPage([buildGroup({ id: "group-1", name: "Day crew" })]));
  server.setResponse("getEmployee", employee);
  return renderScreen(EmployeeEditorScreen, {
    role: "vendor_admin",
    params: { employeeId: employee?.id },
  });
}

it("enrolls an employee in a group, without an email address", async () => {
  await renderEditor();

  await fillField("Full name", " Noah Kim ");
  await pressButton("Group: No group");
  await pressControl("radio", "Day crew");
  await pressButton("Enroll");

  expect((await waitForRequest("createEmployee")).body).toEqual({
    fullName: "Noah Kim",
    email: null,
    groupId: "group-1",
  });
});

it("requires a name", async () => {
  await renderEditor();

  await pressButton("Enroll");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});

it("says when another employee has the email address", async () => {
  server.setError("createEmployee", 409, { code: "employee_email_taken" });
  await renderEditor();

  await fillField("Full name", "Noah Kim");
  await fillField("Email (optional)", "noah@example.com");
  await pressButton("Enroll");

  expect(await screen.findByText("Another employee already has this email.")).toBeOnTheScreen();
});

it("warns that a new name needs a new approval", async () => {
  await renderEditor(buildEmployee());

  await fillField("Full name", "Marisol Ortiz");

  expect(await screen.findByText("A new name needs a new approval")).toBeOnTheScreen();
});

it("warns that a new email address unlinks the previous one", async () => {
  await renderEditor(buildEmployee({ email: "old@example.com" }));

  await fillField("Email (optional)", "new@example.com");

  expect(await screen.findByText(/old@example.com will lose access/)).toBeOnTheScreen();
});
