import type { ReactNode } from "react";
import type { Visit } from "../../../api/generated";

export interface VisitCardProps {
  visit: Visit;
  actions: ReactNode;
}
