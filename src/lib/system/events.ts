export type Unsubscribe = () => void;

/** Receives failures that have no caller to throw to. `operation` names what failed. */
export type ReportError = (operation: string, error: unknown) => void;
