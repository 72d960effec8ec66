import { createSelector } from '@reduxjs/toolkit';
import { isSanitizerDose } from '../../chemistry/dose';
import { calculateChange } from '../../chemistry/rateTable';
import type { Sanitizer } from '../../chemistry/settings';
import { calculateDichlorCyaPpm } from '../../chemistry/waterLife';
import { getAppliedAmountBase, isDoseApplied } from '../../storage/appliedAmount';
import {
  isFreshFill,
  type HistoryRecord,
  type ImportedHistoryRecord,
  type MeasurementRecord,
  type PlanRecord,
  type WaterChangeRecord,
} from '../../storage/schemas/records';
import { parseTimestamp } from '../../storage/timestamps';
import { createHistoryFold } from '../history/createHistoryFold';
import { selectRecords } from '../history/historySelectors';

/** What is known of the water now in the spa. It is derived from the history and never stored. */
export interface WaterState {
  /** The time of the last fresh fill; null when none is recorded. */
  filledAtMs: number | null;
  /** The volume-weighted fill time, which each partial change moves forward. */
  meanFilledAtMs: number | null;
  batherCount: number;
  boratePpm: number;
  lastCyaPpm: number;
  /** The CYA that dichlor has added since `lastCyaPpm` was measured. */
  dichlorCyaPpm: number;
  lastPh: { value: number; createdAt: string } | null;
  lastSanitizerPpm: number | null;
  /** The sanitizer applied since `lastSanitizerPpm`, apart from what replaced a soak's demand. */
  addedSanitizerPpm: number;
  /** When a soak was last dosed, unless sanitizer has been measured since. */
  soakDosedAt: string | null;
  /** The first sanitizer that was measured in, or applied to, this water. */
  sanitizer: Sanitizer | null;
}

const UNKNOWN_WATER: WaterState = {
  filledAtMs: null,
  meanFilledAtMs: null,
  batherCount: 0,
  boratePpm: 0,
  lastCyaPpm: 0,
  dichlorCyaPpm: 0,
  lastPh: null,
  lastSanitizerPpm: null,
  addedSanitizerPpm: 0,
  soakDosedAt: null,
  sanitizer: null,
};

function applyWaterChange(water: WaterState, record: WaterChangeRecord): void {
  const changedAtMs = parseTimestamp(record.createdAt);
  const remainingFraction = 1 - record.replacedFraction;
  if (isFreshFill(record)) {
    water.filledAtMs = changedAtMs;
    water.meanFilledAtMs = changedAtMs;
  } else if (water.meanFilledAtMs !== null) {
    water.meanFilledAtMs += (changedAtMs - water.meanFilledAtMs) * record.replacedFraction;
  }
  water.batherCount *= remainingFraction;
  water.boratePpm *= remainingFraction;
  water.lastCyaPpm *= remainingFraction;
  water.dichlorCyaPpm *= remainingFraction;
  water.lastPh = null;
  water.lastSanitizerPpm = null;
}

function applyReadings(water: WaterState, record: MeasurementRecord | ImportedHistoryRecord): void {
  if (record.ph !== null) water.lastPh = { value: record.ph, createdAt: record.createdAt };
  if (record.sanitizerPpm !== null) {
    water.lastSanitizerPpm = record.sanitizerPpm;
    water.addedSanitizerPpm = 0;
    water.soakDosedAt = null;
  }
  if (record.type !== 'imported' && record.sanitizerPpm > 0) {
    water.sanitizer ??= record.settingsSnapshot.sanitizer;
  }

  if (record.type === 'quick_check' || record.cyaPpm === null) return;
  if (record.type === 'imported' || record.isCyaConfirmed) {
    water.lastCyaPpm = record.cyaPpm;
    water.dichlorCyaPpm = 0;
  }
}

function applyDoses(water: WaterState, { type, doses, settingsSnapshot }: PlanRecord): void {
  for (const dose of doses) {
    if (!isDoseApplied(dose)) continue;
    if (isSanitizerDose(dose) || dose.chemical === 'sodium_bromide') {
      water.sanitizer ??= settingsSnapshot.sanitizer;
    }
    if (type === 'soak') water.soakDosedAt = dose.appliedAt;
    else if (isSanitizerDose(dose)) {
      water.addedSanitizerPpm += calculateChange(
        dose.chemical,
        getAppliedAmountBase(dose),
        settingsSnapshot,
      );
    }
    if (dose.chemical === 'dichlor') {
      water.dichlorCyaPpm += calculateDichlorCyaPpm(getAppliedAmountBase(dose), settingsSnapshot);
    }
  }
}

function applyRecord(previousWater: WaterState, record: HistoryRecord): WaterState {
  const water = { ...previousWater };
  if (record.type === 'water_change') applyWaterChange(water, record);
  else if (record.type === 'soak') water.batherCount += record.batherCount;
  else if (record.type === 'addition') water.boratePpm = record.boratePpm ?? water.boratePpm;
  else applyReadings(water, record);

  if (record.type !== 'imported') applyDoses(water, record);
  return water;
}

const replayRecords = createHistoryFold(UNKNOWN_WATER, applyRecord);

/** Replays the records since the last fresh fill. `records` is newest first. */
export function deriveWaterState(records: HistoryRecord[]): WaterState {
  const fillIndex = records.findIndex(isFreshFill);
  return replayRecords(fillIndex === -1 ? records : records.slice(0, fillIndex + 1));
}

export const selectWaterState = createSelector([selectRecords], deriveWaterState);
