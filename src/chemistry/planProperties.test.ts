/** Invariants of every planner, over every enterable reading and setting. */
import fc from 'fast-check';
import * as v from 'valibot';
import {
  buildQuickCheck,
  buildSettings,
  buildSoak,
  buildTest,
  buildWaterChange,
} from '../../test/builders';
import { historyRecordSchema } from '../storage/schemas/records';
import { planQuickCheck, planSoak, planWaterChange } from './carePlans';
import { getFullDisplayUnits, isDosePending, isSanitizerDose } from './dose';
import { hasDissolvedCarbon, predictPhAfterAcid } from './equilibrium';
import { planDoses } from './planDoses';
import { calculateChange, isAcid } from './rateTable';
import { calculateLsi, getLsiBand } from './saturationIndex';
import { getReadingLevel, TARGETS } from './targets';
import {
  convertStepValue,
  getStepTarget,
  getTestSteps,
  listReadings,
  READING_FIELDS,
} from './testSteps';

/** Covers the whole range, with most samples at or below `typicalMax`, where the rules interact. */
function generateCount(min, typicalMax, max) {
  return fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min, max: typicalMax }) },
    { weight: 1, arbitrary: fc.integer({ min, max }) },
  );
}

const settingsArbitrary = fc.record({
  volume: fc.oneof(
    generateCount(50, 500, 2000),
    generateCount(190, 600, 7570).map((liters) => liters / 3.785),
  ),
  volumeUnit: fc.constantFrom('gal', 'L'),
  doseFormat: fc.constantFrom('liquid', 'granular'),
  surface: fc.constantFrom('basic', 'pro'),
  sanitizer: fc.constantFrom('chlorine', 'bromine'),
  chlorineStrength: fc.constantFrom(6, 7.5, 8.25, 10, 12.5),
  acidStrength: fc.constantFrom(14.5, 31.45),
  calciumStrength: fc.constantFrom(77, 94),
  fcSampleMl: fc.constantFrom(10, 25),
  bromineKit: fc.constantFrom('k2006', 'k2106'),
  dichlorPhase: fc.constantFrom('off', 'dichlor', 'liquid'),
  isCombinedChlorineTested: fc.boolean(),
});

function generateInput(tempUnit, temperatureRange) {
  return fc.record({
    settings: settingsArbitrary.map((settings) => buildSettings({ ...settings, tempUnit })),
    values: fc.record({
      temperature: fc.integer(temperatureRange),
      sanitizer: generateCount(0, 20, 150),
      combinedChlorine: generateCount(0, 3, 150),
      alkalinity: generateCount(0, 14, 50),
      ph: fc.integer({ min: 68, max: 82 }).map((tenths) => tenths / 10),
      calcium: generateCount(0, 30, 100),
      cyanuricAcid: fc.nat(10).map((tens) => tens * 10),
    }),
    boratePpm: fc.oneof(fc.constant(0), fc.nat(80)),
    load: fc.record({
      batherCount: generateCount(1, 4, 20),
      durationMinutes: generateCount(5, 45, 240),
    }),
    replacedFraction: fc.integer({ min: 1, max: 20 }).map((twentieths) => twentieths / 20),
  });
}

const inputArbitrary = fc.oneof(
  generateInput('F', { min: 50, max: 110 }),
  generateInput('C', { min: 10, max: 43 }),
);

/** Calls `assertInvariant` with each generated input, its readings and their plan. */
function assertForAllInputs(assertInvariant, numRuns = 3000) {
  const property = fc.property(inputArbitrary, (input) => {
    const { settings, values, boratePpm } = input;
    const readings = { chPpm: null, cyaPpm: null, boratePpm };
    for (const step of getTestSteps('test', settings)) {
      readings[READING_FIELDS[step]] = convertStepValue(step, values[step], settings);
    }
    assertInvariant({ ...input, readings, plan: planDoses(readings, settings) });
  });
  fc.assert(property, { seed: 1, numRuns });
}

function listDosesOfAllPlans({
  plan,
  readings: { sanitizerPpm, ph },
  settings,
  load,
  replacedFraction,
}) {
  return [
    plan,
    planQuickCheck({ sanitizerPpm, ph }, settings),
    planSoak(load, ph, settings),
    planWaterChange(replacedFraction, settings),
  ].flatMap(({ doses }) => doses);
}

function listPendingAcidDoses(plan) {
  return plan.doses.filter((dose) => isDosePending(dose) && isAcid(dose.chemical));
}

const ACID_BASE_PER_UNIT = { floz: 29.57, mL: 1, tsp: 7.1, tbsp: 21.3, cup: 340.8, grams: 1 };

/** Returns the mL or grams of an acid dose in whichever displayed unit rounds highest. */
function getLargestDisplayedAmount({ displayUnits }) {
  return Math.max(
    ...Object.entries(displayUnits).map(([unit, amount]) => amount * ACID_BASE_PER_UNIT[unit]),
  );
}

/** Returns the alkalinity that the displayed acid removes, by stoichiometry. */
function calculateAcidPpm(dose, { acidStrength, volume }) {
  const muriaticPpm = acidStrength === 31.45 ? 500.7 : 213.1;
  const ppmPerBasePerLiter = dose.chemical === 'dry_acid' ? 388.5 : muriaticPpm;
  return (getLargestDisplayedAmount(dose) * ppmPerBasePerLiter) / (volume * 3.785);
}

function isOutOfTarget(readings, { sanitizer }) {
  return listReadings(readings).some(({ step, value }) => {
    const target = getStepTarget(step, TARGETS[sanitizer]);
    return target !== null && getReadingLevel(value, target) !== 'ok';
  });
}

/** A recommended dose that rounds to 0 mL counts: its card says that the reading is close enough. */
function hasActionOrAdvice({ doses, advice, isAerationRequired }) {
  return (
    isAerationRequired || advice.length > 0 || doses.some(({ status }) => status === 'recommended')
  );
}

it('gives no NaN, infinite or negative amount or expected value', () => {
  assertForAllInputs((input) => {
    const invalidNumbers = listDosesOfAllPlans(input)
      .flatMap((dose) =>
        [dose, dose.displayUnits, getFullDisplayUnits(dose)].flatMap(Object.values),
      )
      .filter((value) => typeof value === 'number' && !(Number.isFinite(value) && value >= 0));

    expect(invalidNumbers).toEqual([]);
  });
});

it('stages half of every full amount', () => {
  assertForAllInputs((input) => {
    for (const dose of listDosesOfAllPlans(input)) {
      expect(dose.stagedAmountBase * 2).toBe(dose.fullAmountBase);
    }
  }, 1000);
});

it('blocks every sanitizer dose below pH 7.0', () => {
  assertForAllInputs((input) => {
    if (input.readings.ph >= 7) return;
    for (const dose of listDosesOfAllPlans(input).filter(isSanitizerDose)) {
      expect(dose.status).toBe('blocked');
    }
  });
});

it('requires baking soda first and blocks acid below a corrected alkalinity of 40', () => {
  assertForAllInputs(({ readings, plan }) => {
    if (readings.taPpm - (readings.cyaPpm ?? 0) / 3 >= 40) return;

    expect(plan.doses[0]).toMatchObject({ chemical: 'baking_soda', isRequired: true });
    expect(isDosePending(plan.doses[0])).toBe(true);
    for (const { chemical, status } of plan.doses.filter(({ parameter }) => parameter === 'pH')) {
      expect(status).toBe(isAcid(chemical) ? 'blocked' : 'deferred');
    }
  });
});

it('recommends no pH dose while alkalinity is out of target', () => {
  assertForAllInputs(({ readings: { taPpm }, settings, plan }) => {
    if (!isOutOfTarget({ taPpm }, settings)) return;

    expect(plan.doses.find(({ parameter }) => parameter === 'pH')?.status).not.toBe('recommended');
  });
});

it('recommends no acid below pH 7.2 or above 10 ppm of sanitizer', () => {
  assertForAllInputs(({ readings, plan }) => {
    if (readings.ph < 7.2 || readings.sanitizerPpm > 10) {
      expect(listPendingAcidDoses(plan)).toEqual([]);
    }
  });
});

it('keeps the acid of a cycle within half of the cap in every displayed unit', () => {
  assertForAllInputs(({ settings, plan }) => {
    const capBasePer100Gal = settings.doseFormat === 'liquid' ? 29.571 : 36.2;
    const amountsBase = listPendingAcidDoses(plan).map(getLargestDisplayedAmount);
    const totalBase = amountsBase.reduce((total, amountBase) => total + amountBase, 0);

    expect((totalBase * 100) / settings.volume).toBeLessThan(capBasePer100Gal / 2);
  });
});

it('predicts pH 7.09 or more after acid in every displayed unit', () => {
  assertForAllInputs(({ readings, settings, plan }) => {
    for (const dose of listPendingAcidDoses(plan)) {
      expect(predictPhAfterAcid(readings, calculateAcidPpm(dose, settings))).toBeGreaterThan(7.09);
    }
  });
});

it('predicts pH 7.0 or more after acid when pH and alkalinity both read half a step high', () => {
  assertForAllInputs(({ readings, settings, plan }) => {
    // 8.2 is entered for any pH above 8.0.
    const trueReadings = {
      ...readings,
      ph: Math.min(8, readings.ph - 0.05),
      taPpm: readings.taPpm - 5,
    };
    // Readings that imply no dissolved carbon describe no real water.
    if (!hasDissolvedCarbon(trueReadings)) return;
    for (const dose of listPendingAcidDoses(plan)) {
      expect(
        predictPhAfterAcid(trueReadings, calculateAcidPpm(dose, settings)),
      ).toBeGreaterThanOrEqual(7);
    }
  });
});

it('stages at most 10 ppm as chlorine after a soak', () => {
  assertForAllInputs(({ load, settings }) => {
    const [dose] = planSoak(load, 7.5, settings).doses;
    const stagedPpm = calculateChange(dose.chemical, dose.stagedAmountBase, settings);

    expect(stagedPpm).toBeLessThan(settings.sanitizer === 'bromine' ? 22.501 : 10.001);
  }, 1000);
});

it('gives an action or advice for out-of-target water', () => {
  assertForAllInputs(({ readings, settings, plan }) => {
    if (isOutOfTarget(readings, settings)) expect(hasActionOrAdvice(plan)).toBe(true);
  });
});

it('gives an action or advice for an unbalanced index', () => {
  assertForAllInputs(({ readings, plan }) => {
    if (getLsiBand(calculateLsi(readings)) !== 'balanced') {
      expect(hasActionOrAdvice(plan)).toBe(true);
    }
  });
});

it('gives an action or advice for an out-of-target quick check', () => {
  assertForAllInputs(({ readings: { sanitizerPpm, ph }, settings }) => {
    const plan = planQuickCheck({ sanitizerPpm, ph }, settings);

    expect(hasActionOrAdvice(plan)).toBe(isOutOfTarget({ sanitizerPpm, ph }, settings));
  }, 2000);
});

it('accompanies every gated dose with a step that clears a gate', () => {
  const gateAdviceKinds = ['sanitizer_high', 'combined_chlorine_high', 'readings_inconsistent'];
  assertForAllInputs(({ plan: { doses, advice, isAerationRequired } }) => {
    if (doses.every(({ reason }) => reason === null)) return;

    expect(
      isAerationRequired ||
        doses.some((dose) => isDosePending(dose) && ['TA', 'pH'].includes(dose.parameter)) ||
        advice.some(({ kind }) => gateAdviceKinds.includes(kind)),
    ).toBe(true);
  });
});

it('creates only records that pass historyRecordSchema unchanged', () => {
  assertForAllInputs(({ values, settings, load, replacedFraction }) => {
    for (const record of [
      buildTest({ values, settings }),
      buildQuickCheck({ values, settings }),
      buildSoak({ ...load, settings }),
      buildWaterChange({ replacedFraction, settings }),
    ]) {
      expect(v.parse(historyRecordSchema, JSON.parse(JSON.stringify(record)))).toEqual(record);
    }
  }, 1000);
});
