import type { ReactElement } from "react";
import { Banner } from "../Banner";

/** Shows a form's `submitError`. */
export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Banner tone="danger" message={message} /> : null;
}
