import type { StaticScreenProps } from "@react-navigation/native";
import type { ComponentType } from "react";
import type { Role } from "../api/generated";

export const ALL_ROLES: Role[] = ["admin", "security", "vendor_admin", "employee"];

export interface ScreenOptions {
  /** The screen does not exist in the navigator of any other role. */
  roles: Role[];
  /** `wideOnly` keeps the rail but hides the phone's tab bar, as for a form. */
  tabBar: "always" | "wideOnly" | "never";
  /** The screen is also available to a signed-in user who has no membership yet. */
  isOnboarding?: boolean;
}

/** Route params are strings only, because on the web they are part of the URL. */
export type ScreenDefinitions<
  ParamList extends Record<string, Record<string, string | undefined> | undefined>,
> = {
  [Name in keyof ParamList]: ScreenOptions & {
    component: ComponentType<StaticScreenProps<ParamList[Name]>>;
  };
};
