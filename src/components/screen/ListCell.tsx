import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * The cell of every FlashList. A browser can deliver a layout event after the cell was recycled or
 * removed, and FlashList throws if the handler's index no longer exists.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
