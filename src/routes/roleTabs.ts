import type { Icon } from "iconsax-react-nativejs";
import Activity from "iconsax-react-nativejs/dist/esm/Activity";
import Briefcase from "iconsax-react-nativejs/dist/esm/Briefcase";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import ChartSquare from "iconsax-react-nativejs/dist/esm/ChartSquare";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import Home2 from "iconsax-react-nativejs/dist/esm/Home2";
import Notification from "iconsax-react-nativejs/dist/esm/Notification";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import Setting2 from "iconsax-react-nativejs/dist/esm/Setting2";
import User from "iconsax-react-nativejs/dist/esm/User";
import type { Role } from "../api/generated";
import type { ScreenParamList } from "./screens";

export const TABS = {
  LiveTab: { rootScreen: "Live", icon: Activity },
  VendorsTab: { rootScreen: "Vendors", icon: Briefcase },
  ScheduleTab: { rootScreen: "Schedule", icon: Calendar },
  ReportsTab: { rootScreen: "Reports", icon: ChartSquare },
  SettingsTab: { rootScreen: "Settings", icon: Setting2 },
  DeskTab: { rootScreen: "Desk", icon: SecurityUser },
  VendorHomeTab: { rootScreen: "VendorHome", icon: Home2 },
  EmployeeHomeTab: { rootScreen: "EmployeeHome", icon: Home2 },
  PeopleTab: { rootScreen: "People", icon: Profile2User },
  DocumentsTab: { rootScreen: "Documents", icon: DocumentText },
  AlertsTab: { rootScreen: "Alerts", icon: Notification },
  AccountTab: { rootScreen: "Account", icon: User },
} satisfies Record<string, { rootScreen: keyof ScreenParamList; icon: Icon }>;

export type TabName = keyof typeof TABS;

export const ROLE_TABS: Record<Role, TabName[]> = {
  admin: ["LiveTab", "VendorsTab", "ScheduleTab", "ReportsTab", "SettingsTab"],
  security: ["DeskTab", "LiveTab", "AlertsTab", "AccountTab"],
  vendor_admin: ["VendorHomeTab", "PeopleTab", "DocumentsTab", "AlertsTab", "AccountTab"],
  employee: ["EmployeeHomeTab", "DocumentsTab", "AlertsTab", "AccountTab"],
};
