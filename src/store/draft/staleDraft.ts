import { shallowEqual } from 'react-redux';
import { useClockSelector } from '../../services/clockHooks';
import { hasExpired } from '../../storage/expiry';
import { createTimestamp } from '../../storage/timestamps';
import { selectRecords } from '../history/historySelectors';
import { useAppSelector } from '../hooks';
import { selectLastAppliedDose } from '../plan/planSelectors';
import type { RootState } from '../types';

interface DraftTimeline {
  /** Null when there is no draft, or it is a correction. */
  startedAt: string | null;
  lastRecordAt: string | undefined;
  lastDoseAt: string | null | undefined;
}

export function selectDraftTimeline(state: RootState): DraftTimeline {
  return {
    startedAt: state.draft && !state.draft.isCorrection ? state.draft.createdAt : null,
    lastRecordAt: selectRecords(state)[0]?.createdAt,
    lastDoseAt: selectLastAppliedDose(state)?.appliedAt,
  };
}

/** Returns whether the water may have changed since the first readings of the draft were taken. */
export function isDraftStale(
  { startedAt, lastRecordAt, lastDoseAt }: DraftTimeline,
  nowMs: number,
): boolean {
  if (startedAt === null) return false;
  // An event dated in the future is ignored, since no renewal of the draft could postdate it.
  const hasLaterEvent = [lastRecordAt, lastDoseAt].some(
    (timestamp) => timestamp && timestamp > startedAt && timestamp <= createTimestamp(nowMs),
  );
  return hasLaterEvent || hasExpired(startedAt, nowMs);
}

export function useIsDraftStale(): boolean {
  const timeline = useAppSelector(selectDraftTimeline, shallowEqual);
  return useClockSelector((nowMs) => isDraftStale(timeline, nowMs));
}
