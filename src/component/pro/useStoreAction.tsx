import { useCallback, useState, type ReactElement } from 'react';
import type { Cause } from '../../api/cause';
import type { Outcome } from '../../api/pro/outcome';
import { Notice } from '../ui/Notice';
import { useStanding } from './useStanding';

type Action = 'buy' | 'restore';

const NOTICES = {
  none: { tone: 'neutral', text: 'The store has no Pro subscription for this account.' },
  pending: { tone: 'warning', text: 'Payment pending. Pro turns on when the store confirms it.' },
  unavailable: { tone: 'warning', text: 'Store unavailable. Check your connection and try again.' },
} as const;

const REMEDIES: Record<Cause, string> = {
  fullDisk: 'Free some space on this device, then restore it.',
  damagedBooks: 'Restore a backup of your books, then restore the purchase.',
  bug: 'Restore it to try again.',
};

function noticeOf(outcome: Outcome | null): ReactElement | null {
  if (!outcome || outcome.kind === 'pro' || outcome.kind === 'cancelled') {
    return null;
  }
  if (outcome.kind === 'unsaved') {
    const text = `Your purchase is safe, but it couldn't be saved here. ${REMEDIES[outcome.cause]}`;
    return <Notice tone="danger" text={text} />;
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
  /** Withdraws "Store unavailable", for when the store has answered something else since. */
  reached: () => void;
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
  const reached = useCallback(
    () => setOutcome(last => (last?.kind === 'unavailable' ? null : last)),
    [],
  );
  // A pending payment can clear while its notice is showing.
  const standing = useStanding().data;
  const cleared = outcome?.kind === 'pending' && standing !== undefined && standing.kind !== 'free';
  return { run, running, notice: cleared ? null : noticeOf(outcome), reached };
}
