import { LocationDetailScreen } from "../../pages/locations/LocationDetailScreen";
import { LocationEditorScreen } from "../../pages/locations/LocationEditorScreen";
import { LocationQrCodeScreen } from "../../pages/locations/LocationQrCodeScreen";
import { LocationsScreen } from "../../pages/locations/LocationsScreen";
import type { ScreenDefinitions } from "../ScreenDefinition";

export type LocationParamList = {
  Locations: undefined;
  LocationDetail: { locationId: string };
  LocationEditor: { locationId?: string } | undefined;
  LocationQrCode: { locationId: string };
};

export const locationScreens: ScreenDefinitions<LocationParamList> = {
  Locations: { component: LocationsScreen, roles: ["admin"], tabBar: "always" },
  LocationDetail: { component: LocationDetailScreen, roles: ["admin"], tabBar: "always" },
  LocationEditor: { component: LocationEditorScreen, roles: ["admin"], tabBar: "wideOnly" },
  LocationQrCode: { component: LocationQrCodeScreen, roles: ["admin"], tabBar: "wideOnly" },
};
