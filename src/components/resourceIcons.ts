import type { Icon } from "iconsax-react-nativejs";
import ArrowSwapVertical from "iconsax-react-nativejs/dist/esm/ArrowSwapVertical";
import Truck from "iconsax-react-nativejs/dist/esm/Truck";
import type { ResourceKind } from "../api/generated";

export const resourceIcons: Record<ResourceKind, Icon> = {
  dock: Truck,
  elevator: ArrowSwapVertical,
};
