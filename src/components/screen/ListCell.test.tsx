import { render, screen } from "@testing-library/react-native";
import { ListCell } from "./ListCell";

const layoutEvent = { nativeEvent: { layout: { width: 390, height: 70 } } };

it("passes a late layout event to the handler of the recycled cell", () => {
  const recycledHandler = jest.fn();
  render(<ListCell testID="cell" onLayout={jest.fn()} />);
  const { onLayout } = screen.getByTestId("cell").props;
  screen.rerender(<ListCell testID="cell" onLayout={recycledHandler} />);

  onLayout(layoutEvent);

  expect(recycledHandler).toHaveBeenCalledWith(layoutEvent);
});

it("drops a layout event that arrives after the cell was removed", () => {
  const handler = jest.fn();
  render(<ListCell testID="cell" onLayout={handler} />);
  const { onLayout } = screen.getByTestId("cell").props;
  screen.unmount();

  onLayout(layoutEvent);

  expect(handler).not.toHaveBeenCalled();
});
