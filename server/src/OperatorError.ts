/** A failure that the operator can correct. It is printed as its message, without a stack trace. */
export class OperatorError extends Error {}
