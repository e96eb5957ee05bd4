// What follows when a step fails: a wait for the item, a wait for all sending, or a failed item.

import { Refusal } from '../images/types';
import { failure, type QueueItem } from './item';
import { backoffMs, type Step } from './plan';
import { Unreachable } from './send';
import { announce, commit } from './state';

/** How often the server may stumble over one photo before the person is told. */
const MOST_SERVER_FAULTS = 5;
const NO_OUTAGE = { failures: 0, until: 0 };

const setbacks = new Map<string, { failures: number; faults: number; until: number }>();
/** While the server is out of reach, no item is sent: fifty tries would tell no more than one. */
let outage = NO_OUTAGE;

const sends = (step: Step) => step === 'send' || step === 'finish';

export const hasFailedBefore = (id: string): boolean => setbacks.has(id);
export const isDue = (id: string, now: number): boolean => (setbacks.get(id)?.until ?? 0) <= now;
export const inOutage = (now: number): boolean => outage.until > now;
export const waitEnds = (): number[] => [outage, ...setbacks.values()].map(({ until }) => until);

export function setBack(id: string, waitMs = backoffMs, isFault = false) {
  const { failures = 0, faults = 0 } = setbacks.get(id) ?? {};
  const setback = {
    failures: failures + 1,
    faults: faults + Number(isFault),
    until: Date.now() + waitMs(failures + 1),
  };
  setbacks.set(id, setback);
  return setback;
}

export function noteSuccess(id: string, step: Step): void {
  setbacks.delete(id);
  if (sends(step)) outage = NO_OUTAGE;
}

export async function handleFailure(item: QueueItem, step: Step, error: unknown): Promise<void> {
  if (error instanceof Unreachable && outage.until <= Date.now()) {
    const failures = outage.failures + 1;
    outage = { failures, until: Date.now() + backoffMs(failures) };
  }
  const { faults } = setBack(item.id, backoffMs, sends(step) && !(error instanceof Unreachable));
  if (error instanceof Refusal || faults >= MOST_SERVER_FAULTS) {
    const [change, files] = failure(item, error instanceof Refusal ? error.reason : 'server');
    setbacks.delete(item.id);
    await commit(item, change, files).catch(() => announce({ changed: [[item.id, change]] }));
  } else if (sends(step)) {
    announce({ changed: [[item.id, { state: 'queued', progress: 0 }]] });
  }
}

export function endWaits(): void {
  outage = NO_OUTAGE;
  for (const setback of setbacks.values()) setback.until = 0;
}

export function keepSetbacksOf(ids: Set<string>): void {
  for (const id of setbacks.keys()) if (!ids.has(id)) setbacks.delete(id);
}
