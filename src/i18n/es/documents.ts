import type * as english from "../en/documents";

export const documents: typeof english.documents = {
  invalidAmount: "Escribe un monto en dólares sin centavos, como 2,000,000.",
};

export const documentsErrors: typeof english.documentsErrors = {};
