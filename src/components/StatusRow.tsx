import type { ReactElement } from "react";
import { type Tone, toneColors } from "../theme/palettes";
import { AppIcon } from "./AppIcon";
import { Row, type RowProps } from "./Row";
import { toneIcons } from "./toneIcons";

interface StatusRowProps extends Omit<RowProps, "leading"> {
  tone: Tone;
}

/** A checklist line: passed (`success`), pending (`warning`) or failed (`danger`). */
export function StatusRow({ tone, ...rowProps }: StatusRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      leading={
        <AppIcon icon={toneIcons[tone]} color={toneColors[tone].foreground} size={22} isFilled />
      }
    />
  );
}
