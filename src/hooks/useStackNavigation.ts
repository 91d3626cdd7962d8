import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

type ParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** `useNavigation` with the typed stack actions `replace`, `push` and `popTo`. */
export function useStackNavigation(): NativeStackNavigationProp<ParamList> {
  return useNavigation();
}
