export interface TransferReport {
  tone: 'success' | 'warning' | 'error';
  title: string;
  details: string[];
}

export const CARDS_NOT_LOADED_DETAIL =
  "Your cards haven't opened yet. Go back to the list, then try again.";

export function buildErrorReport(title: string, ...details: string[]): TransferReport {
  return { tone: 'error', title, details };
}
