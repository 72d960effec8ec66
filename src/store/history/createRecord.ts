import uuid from 'react-native-uuid';
import type { PlannedDose } from '../../chemistry/dose';
import type { DosePlan } from '../../chemistry/planDoses';
import { RATE_TABLE_VERSION } from '../../chemistry/rateTable';
import type { Settings } from '../../chemistry/settings';
import type { Dose } from '../../storage/schemas/dose';
import type { PlanRecord } from '../../storage/schemas/records';

export function createId(): string {
  return uuid.v4();
}

export interface RecordIdentity {
  id: string;
  createdAt: string;
  settingsSnapshot: Settings;
}

export function createDose(plannedDose: PlannedDose, sessionId: string, order: number): Dose {
  return {
    ...plannedDose,
    id: createId(),
    sessionId,
    order,
    appliedAt: null,
    isUnavailable: false,
    correctedAmountBase: null,
  };
}

/** Returns the fields that every type of `PlanRecord` shares. */
export function createPlanFields(
  { id, createdAt, settingsSnapshot }: RecordIdentity,
  plan: DosePlan,
): Omit<PlanRecord, 'type'> {
  return {
    ...plan,
    id,
    createdAt,
    updatedAt: createdAt,
    note: '',
    settingsSnapshot,
    rateTableVersion: RATE_TABLE_VERSION,
    aerationStartedAt: null,
    doses: plan.doses.map((dose, order) => createDose(dose, id, order)),
  };
}
