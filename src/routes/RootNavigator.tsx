import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetAccountQuery } from "../api/generated";
import { MembershipContext } from "../hooks/useMembership";
import { AccountLoadingScreen } from "../pages/signIn/AccountLoadingScreen";
import { SignInScreen } from "../pages/signIn/SignInScreen";
import { VerifyCodeScreen } from "../pages/signIn/VerifyCodeScreen";
import { useAppSelector } from "../redux/hooks";
import { selectAccount, selectMembership, selectToken } from "../redux/sessionSlice";
import { useTheme } from "../theme/theme";
import { linking } from "./linking";
import { PushTapHandler } from "./PushTapHandler";
import { RoleNavigator } from "./RoleNavigator";
import type { SignInParamList } from "./RootParamList";
import { appScreens } from "./screens";

const Stack = createNativeStackNavigator<SignInParamList & Record<string, object | undefined>>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const token = useAppSelector(selectToken);
  const account = useAppSelector(selectAccount);
  const membership = useAppSelector(selectMembership);
  const accountQuery = useGetAccountQuery(undefined, { skip: !token });

  if (token && !account) return <AccountLoadingScreen accountQuery={accountQuery} />;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {!token && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
            </>
          )}
          {token &&
            !membership &&
            appScreens
              .filter((screen) => screen.isOnboarding)
              .map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
          {token && membership && (
            // A new key discards the previous membership's navigation state.
            <Stack.Screen name="Workspace" navigationKey={`${membership.id}:${membership.role}`}>
              {() => <RoleNavigator membership={membership} />}
            </Stack.Screen>
          )}
        </Stack.Navigator>
        {token && membership && (
          // After the navigator, so that the role's screens are mounted when its effects run.
          <MembershipContext value={membership}>
            <PushTapHandler />
          </MembershipContext>
        )}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
