export const documents = {
  invalidAmount: "Enter a whole dollar amount, like 2,000,000.",
};

export const documentsErrors = {};
