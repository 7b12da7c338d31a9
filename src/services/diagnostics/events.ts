/** Everything that can be reported. */
const REASONS = {
  storage: ['write-retried', 'write-failed', 'damaged', 'newer', 'unreadable'],
  crash: ['screen', 'uncaught'],
  asset: ['font', 'sound'],
} as const;

type Event = keyof typeof REASONS;
type Reason<E extends Event> = (typeof REASONS)[E][number];

export type Code = { [E in Event]: `${E}/${Reason<E>}` }[Event];

export interface Diagnostics {
  report<E extends Event>(event: E, props: { reason: Reason<E> }): void;
}

const CODES = Object.entries(REASONS).flatMap(([event, reasons]) =>
  reasons.map((reason) => `${event}/${reason}` as Code),
);

/** `deliver` gets an entry of the list above and never a caller's value, so nothing can leak. */
export const reportingTo = (deliver: (code: Code) => void): Diagnostics => ({
  report(event, props) {
    try {
      const code = CODES.find((known) => known === `${event}/${props.reason}`);
      if (code) deliver(code);
    } catch {
      // Callers are already dealing with a fault, and must not be handed another.
    }
  },
});

/** For tests: pushes each code into an array. */
export const localDiagnostics = (codes: Code[]): Diagnostics =>
  reportingTo((code) => codes.push(code));
