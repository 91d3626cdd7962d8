import type * as english from "../en/documents";

export const documents: typeof english.documents = {};

export const documentsErrors: typeof english.documentsErrors = {};
