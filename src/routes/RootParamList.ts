import type { TabName } from "./roleTabs";
import type { ScreenParamList } from "./screens";

export type SignInParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
};

// Types `useNavigation()` in every page, without the page importing from routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignInParamList, ScreenParamList, Record<TabName, undefined> {}
  }
}
