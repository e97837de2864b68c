/** Input that violates a domain rule. `message` is technical; `userMessage` is shown on screen. */
export class ValidationError extends Error {
  readonly userMessage: string;
  /** The form field that holds the invalid value, or null when no single field does. */
  readonly fieldName: string | null;

  constructor(message: string, details: { userMessage: string; fieldName?: string }) {
    super(message);
    this.name = "ValidationError";
    this.userMessage = details.userMessage;
    this.fieldName = details.fieldName ?? null;
  }
}

export function getSaveErrorMessage(error: unknown): string {
  return error instanceof ValidationError ? error.userMessage : "Couldn't save — try again";
}

/** Rejection handler for cleanup whose failure must not replace the original result or error. */
export function ignoreError(): void {}
