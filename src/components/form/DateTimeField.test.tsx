import { screen } from "@testing-library/react-native";
import { pickDateTime, pressButton } from "../../../dev/testing/interactions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { DateTimeField } from "./DateTimeField";

async function renderField(props) {
  const onChange = jest.fn();
  await renderScreen(() => (
    <DateTimeField label="Expires" mode="date" value="" onChange={onChange} {...props} />
  ));
  return onChange;
}

it("reports the picked day for a date picked in the evening west of UTC", async () => {
  const onChange = await renderField();

  await pickDateTime("Expires", new Date("2027-03-31T21:00:00-04:00"));

  expect(onChange).toHaveBeenCalledWith("2027-03-31");
});

it("displays a date without shifting it to the device's time zone", async () => {
  await renderField({ value: "2027-03-31" });

  expect(screen.getByText("Mar 31, 2027")).toBeOnTheScreen();
});

it("gives a screen reader the formatted date", async () => {
  await renderField({ value: "2027-03-31" });

  expect(screen.getByRole("button", { name: "Expires" })).toHaveAccessibilityValue({
    text: "Mar 31, 2027",
  });
});

it("reports a picked time as HH:mm", async () => {
  const onChange = await renderField({ mode: "time" });

  await pickDateTime("Expires", new Date("2027-03-31T21:05:00-04:00"));

  expect(onChange).toHaveBeenCalledWith("21:05");
});

it("clears an optional date", async () => {
  const onChange = await renderField({ value: "2027-03-31", isClearable: true });

  await pressButton("Clear Expires");

  expect(onChange).toHaveBeenCalledWith("");
});
