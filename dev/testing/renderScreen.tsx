import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import { Text } from "react-native";
import { AppProviders } from "../../src/components/AppProviders";
import { MembershipContext } from "../../src/hooks/useMembership";
import { buildAccount, buildMembership } from "../records/account";
import { createTestStore } from "./testStore";

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders one screen, on top of a screen that shows "Previous screen", against the stand-in server.
 * Signed out unless `role`, `membership` or `account` is given. Returns the store, the services and
 * `onNavigate`, a mock called with `(screenName, params)` when the screen opens another.
 */
export async function renderScreen(ScreenComponent, options = {}) {
  const { role, params, services } = options;
  const membership =
    options.membership ?? options.account?.memberships[0] ?? (role && buildMembership(role));
  const account = options.account ?? (membership && buildAccount({ memberships: [membership] }));
  const appStore = await createTestStore({ account, services });
  const onNavigate = jest.fn();

  await renderAsync(
    <AppProviders appStore={appStore}>
      <NavigationContainer
        initialState={{ routes: [{ name: "Previous" }, { name: "Subject", params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <BottomSheetModalProvider>
          <MembershipContext value={membership}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous" component={PreviousScreen} />
              <Stack.Screen name="Subject" component={ScreenComponent} />
            </Stack.Navigator>
          </MembershipContext>
        </BottomSheetModalProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  return { ...appStore, onNavigate };
}
