import type { ReactElement, ReactNode } from "react";
import { Row } from "../Row";
import { AppSwitch } from "./AppSwitch";
import type { AppSwitchProps } from "./AppSwitchProps";

interface SwitchRowProps extends AppSwitchProps {
  hint?: string;
  leading?: ReactNode;
}

export function SwitchRow({ hint, leading, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      title={switchProps.label}
      subtitle={hint}
      leading={leading}
      trailing={<AppSwitch {...switchProps} />}
    />
  );
}
