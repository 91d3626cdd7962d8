import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { server } from "./server";

/** Presses the last match, which is the one in a sheet when the screen behind it has the same name. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  const control = controls.at(-1);
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Picks `date` in the native picker of the DateTimeField that has `label`. */
export async function pickDateTime(label, date) {
  await pressButton(label);
  if (Platform.OS === "android") {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, date));
  } else {
    await screen.findByRole("heading", { name: label });
    const picker = await waitFor(() => screen.UNSAFE_getAllByType("DateTimePicker").at(-1));
    await act(async () => picker.props.onValueChange({}, date));
    await pressButton("Done");
  }
}

/** Resolves with the operation's latest request, once the stand-in server has received one. */
export async function waitForRequest(operationId) {
  await waitFor(() => expect(server.listRequests(operationId)).not.toHaveLength(0));
  return server.listRequests(operationId).at(-1);
}

/** Sets the time that `Date.now()` reports. It keeps advancing, and timers stay real. */
export function setCurrentTime(instant) {
  const offsetMs = Date.parse(instant) - performance.now();
  jest.spyOn(Date, "now").mockImplementation(() => Math.round(offsetMs + performance.now()));
}
