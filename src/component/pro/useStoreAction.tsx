import { useState, type ReactElement } from 'react';
import type { Outcome } from '../../api/pro/outcome';
import { Notice } from '../ui/Notice';

type Action = 'buy' | 'restore';

const NOTICES = {
  none: { tone: 'neutral', text: 'The store has no Pro subscription for this account.' },
  pending: { tone: 'warning', text: 'Payment pending. Pro turns on when the store confirms it.' },
  unavailable: { tone: 'warning', text: 'Store unavailable. Check your connection and try again.' },
  unsaved: {
    tone: 'danger',
    text: "Your purchase is safe, but it couldn't be saved here. Free some space, then restore it.",
  },
} as const;

function noticeOf(outcome: Outcome | null): ReactElement | null {
  if (!outcome || outcome.kind === 'pro' || outcome.kind === 'cancelled') {
    return null;
  }
  return outcome.kind === 'refused' ? (
    <Notice tone="danger" text={outcome.message} />
  ) : (
    <Notice {...NOTICES[outcome.kind]} />
  );
}

interface StoreAction {
  run: (action: Action, work: () => Promise<Outcome>) => Promise<Outcome['kind']>;
  running: Action | null;
  /** What the owner needs to be told about the last action, if anything. */
  notice: ReactElement | null;
}

export function useStoreAction(): StoreAction {
  const [running, setRunning] = useState<Action | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const run: StoreAction['run'] = async (action, work) => {
    setRunning(action);
    setOutcome(null);
    const result = await work();
    setRunning(null);
    setOutcome(result);
    return result.kind;
  };
  return { run, running, notice: noticeOf(outcome) };
}
