import { subDays } from 'date-fns/subDays';
import { planSoak, planWaterChange, type BatherLoad } from '../../chemistry/carePlans';
import { STAGED_FRACTION, stageDose, type DoseParameter } from '../../chemistry/dose';
import type { DosePlan } from '../../chemistry/planDoses';
import { calculateChange, type Chemical } from '../../chemistry/rateTable';
import { DICHLOR_SWITCH_CYA_PPM } from '../../chemistry/waterLife';
import type { Dose } from '../../storage/schemas/dose';
import {
  isFreshFill,
  type SoakRecord,
  type WaterChangeRecord,
} from '../../storage/schemas/records';
import { createTimestamp } from '../../storage/timestamps';
import { createId, createPlanFields, type RecordIdentity } from '../history/createRecord';
import { selectNextTimestamp } from '../history/historySelectors';
import { recordsSaved } from '../history/historySlice';
import { updateRecord } from '../history/updateRecord';
import { selectSettings, updateSettings } from '../settingsSlice';
import { clearJetsTimer } from '../timer/timerThunks';
import type { AppThunk, RootState } from '../types';
import { selectCyaEstimatePpm } from '../water/cyaEstimate';

const EMPTY_PLAN: DosePlan = {
  doses: [],
  advice: [],
  isAerationOn: false,
  isAerationRequired: false,
};

const MAIN_PARAMETERS: Record<Chemical, DoseParameter> = {
  liquid_chlorine: 'FC',
  dichlor: 'FC',
  cal_hypo: 'FC',
  granular_bromine: 'BR',
  sodium_bromide: 'NaBr',
  baking_soda: 'TA',
  soda_ash: 'pH',
  muriatic_acid: 'pH',
  dry_acid: 'pH',
  calcium_increaser: 'CH',
};

function createIdentity(state: RootState, nowMs: number, ageDays: number = 0): RecordIdentity {
  const createdAt =
    ageDays === 0
      ? selectNextTimestamp(state, nowMs)
      : createTimestamp(subDays(nowMs, ageDays).getTime());
  return { id: createId(), createdAt, settingsSnapshot: selectSettings(state) };
}

/** Records a soak and returns its id. It replaces `editedSoak`, which must have no applied dose. */
export function recordSoak(
  load: BatherLoad,
  lastPh: number,
  editedSoak?: SoakRecord,
): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const newIdentity = createIdentity(getState(), clock.getNowMs());
    const identity = { ...newIdentity, id: editedSoak?.id ?? newIdentity.id };
    const fields = createPlanFields(identity, planSoak(load, lastPh, identity.settingsSnapshot));
    dispatch(updateRecord({ type: 'soak', ...fields, ...load, note: editedSoak?.note ?? '' }));
    return identity.id;
  };
}

/** Records `amountBase` mL or grams of `chemical` as applied now, outside any plan. Returns the record id. */
export function recordAddition(chemical: Chemical, amountBase: number): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const identity = createIdentity(getState(), clock.getNowMs());
    const settings = identity.settingsSnapshot;
    const change = calculateChange(chemical, amountBase / STAGED_FRACTION, settings);
    const plannedDose = stageDose(
      { chemical, parameter: MAIN_PARAMETERS[chemical], change },
      settings,
    );

    const fields = createPlanFields(identity, { ...EMPTY_PLAN, doses: [plannedDose] });
    const doses = fields.doses.map((dose): Dose => ({
      ...dose,
      status: 'applied',
      appliedAt: identity.createdAt,
    }));
    dispatch(recordsSaved([{ type: 'addition', ...fields, doses, boratePpm: null }]));
    return identity.id;
  };
}

export function recordBorateLevel(boratePpm: number): AppThunk {
  return (dispatch, getState, { clock }) => {
    const fields = createPlanFields(createIdentity(getState(), clock.getNowMs()), EMPTY_PLAN);
    dispatch(recordsSaved([{ type: 'addition', ...fields, boratePpm }]));
  };
}

/** Records a water change and returns its id. One from an earlier day gets no bromide dose. */
export function recordWaterChange(replacedFraction: number, ageDays: number): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const identity = createIdentity(getState(), clock.getNowMs(), ageDays);
    const settings = identity.settingsSnapshot;
    const plan = ageDays === 0 ? planWaterChange(replacedFraction, settings) : EMPTY_PLAN;
    const record: WaterChangeRecord = {
      type: 'water_change',
      ...createPlanFields(identity, plan),
      replacedFraction,
    };

    if (ageDays === 0) dispatch(clearJetsTimer());
    dispatch(recordsSaved([record]));
    // CYA may have built up again since a fill on an earlier day.
    const isCyaLow = (selectCyaEstimatePpm(getState()) ?? 0) < DICHLOR_SWITCH_CYA_PPM;
    if (isFreshFill(record) && settings.dichlorPhase === 'liquid' && isCyaLow) {
      dispatch(updateSettings({ dichlorPhase: 'dichlor' }));
    }
    return identity.id;
  };
}
