import { createContext } from "react";

/** Tells the enclosing sheet, if any, that it holds typed text. */
export const SheetEditContext = createContext<(() => void) | null>(null);
