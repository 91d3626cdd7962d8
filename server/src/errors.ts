/** Values that the app inserts into its translation of an error code. */
type ErrorDetails = Record<string, string | number>;

/** An expected failure with a stable `code`. The HTTP layer maps each subclass to a status. */
export abstract class ApplicationError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class InvalidInputError extends ApplicationError {
  constructor(
    readonly fields: Record<string, string>,
    code = "invalid_input",
    details?: ErrorDetails,
  ) {
    const problems = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
    super(code, problems.join("; "), details);
  }
}

export class InvalidFieldError extends InvalidInputError {
  constructor(field: string, problem: string, code?: string, details?: ErrorDetails) {
    super({ [field]: problem }, code, details);
  }
}

/** Also thrown for another tenant's record, so that its existence is not disclosed. */
export class NotFoundError extends ApplicationError {
  constructor(entityName: string, id: string, code = "not_found") {
    super(code, `${entityName} ${id} was not found`);
  }
}

export class UnauthenticatedError extends ApplicationError {}
export class ForbiddenError extends ApplicationError {}
export class ConflictError extends ApplicationError {}
export class TooLargeError extends ApplicationError {}
export class UnsupportedFileError extends ApplicationError {}
export class RateLimitError extends ApplicationError {}

/** A temporary failure: the same request may succeed later. */
export class UnavailableError extends ApplicationError {
  constructor(
    message: string,
    override readonly cause?: unknown,
  ) {
    super("unavailable", message);
  }
}
