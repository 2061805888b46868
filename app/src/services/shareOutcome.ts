/** `closed` is a sheet that was left without sending. Android does not say which it was. */
export type ShareOutcome = 'sent' | 'closed' | 'unknown';
