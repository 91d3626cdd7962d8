import { CommonActions, useNavigation } from "@react-navigation/native";
import type { Notification } from "../api/generated";
import { useMembership } from "./useMembership";

type NotificationSubject = Pick<Notification, "subjectType" | "subjectId">;

/** Returns a function that opens the screen on which the current role sees a notification's subject. */
export function useOpenSubject(): (subject: NotificationSubject) => void {
  const { dispatch, navigate } = useNavigation();
  const { role } = useMembership();
  const homeTab = role === "employee" ? "EmployeeHomeTab" : "VendorHomeTab";

  return ({ subjectType, subjectId }) => {
    switch (subjectType) {
      case "visit":
        return navigate(role === "employee" ? "CheckIn" : "VisitDetail", { visitId: subjectId });
      case "document":
        return navigate(role === "admin" ? "DocumentReview" : "DocumentDetail", {
          documentId: subjectId,
        });
      case "employee":
        if (role === "employee") return navigate(homeTab);
        return navigate(role === "admin" ? "EmployeeReview" : "EmployeeDetail", {
          employeeId: subjectId,
        });
      case "vendor":
        return role === "admin"
          ? navigate("VendorDetail", { vendorId: subjectId })
          : navigate(homeTab);
      case "roll_call":
        if (role !== "employee") return navigate("RollCall", { rollCallId: subjectId });
        // `pop` closes any screen that covers the home's evacuation card, such as the pass.
        return dispatch(CommonActions.navigate(homeTab, { screen: "EmployeeHome", pop: true }));
      case "report":
        return navigate("ReportsTab");
    }
  };
}
