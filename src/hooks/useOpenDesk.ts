import { CommonActions, useNavigation } from "@react-navigation/native";
import { useMembership } from "./useMembership";

/** Returns a function that opens the desk with a visit on its large card. */
export function useOpenDesk(): (visitId: string) => void {
  const { dispatch, navigate } = useNavigation();
  const { role } = useMembership();

  return (visitId) => {
    if (role === "admin") return navigate("Desk", { visitId });
    // A second desk in another tab would play every sound twice.
    dispatch(CommonActions.navigate("DeskTab", { screen: "Desk", params: { visitId }, pop: true }));
  };
}
