import { buildSettings } from '../../test/builders';
import { calculateBatherDemand, planQuickCheck, planSoak, planWaterChange } from './carePlans';
import { getFullDisplayUnits } from './dose';

const ONE_PERSON_HOUR = { batherCount: 2, durationMinutes: 30 };

describe('planQuickCheck', () => {
  it('doses low sanitizer', () => {
    const { doses } = planQuickCheck({ sanitizerPpm: 1, ph: 7.5 }, buildSettings());

    expect(doses).toMatchObject([{ chemical: 'liquid_chlorine', displayUnits: { mL: 25 } }]);
  });

  it('refers a pH correction to a full test', () => {
    expect(planQuickCheck({ sanitizerPpm: 4, ph: 8 }, buildSettings())).toMatchObject({
      doses: [],
      advice: [{ kind: 'ph_needs_full_test' }],
    });
  });

  it('blocks the sanitizer below pH 7.0', () => {
    const { doses } = planQuickCheck({ sanitizerPpm: 1, ph: 6.8 }, buildSettings());

    expect(doses).toMatchObject([{ status: 'blocked' }]);
  });
});

describe('calculateBatherDemand', () => {
  it.each([
    [7, 'chlorine'],
    [15.75, 'bromine'],
  ])('gives %s ppm of %s for one person-hour in 350 gal', (expectedPpm, sanitizer) => {
    const settings = buildSettings({ volume: 350, sanitizer });

    expect(calculateBatherDemand(ONE_PERSON_HOUR, settings)).toBe(expectedPpm);
  });
});

describe('planSoak', () => {
  const settings = buildSettings({ volume: 350, dichlorPhase: 'dichlor' });

  it('gives 3¼ tsp of dichlor in full for one person-hour in 350 gal', () => {
    const { doses } = planSoak(ONE_PERSON_HOUR, 7.5, settings);

    expect(getFullDisplayUnits(doses[0]).tsp).toBe(3.25);
  });

  it('splits the dose into two equal halves', () => {
    expect(planSoak(ONE_PERSON_HOUR, 7.5, settings).doses).toMatchObject([
      { isSecondHalf: false, displayUnits: { tsp: 1.75 } },
      { isSecondHalf: true, displayUnits: { tsp: 1.75 } },
    ]);
  });

  it('stages at most 10 ppm of a 42 ppm demand', () => {
    const { doses } = planSoak({ batherCount: 6, durationMinutes: 60 }, 7.5, settings);

    expect(doses[0]).toMatchObject({
      limit: 'sanitizer_cap',
      stagedAmountBase: expect.closeTo(23.9, 1),
      excessAmountBase: expect.closeTo(52.6, 1),
    });
  });

  it('blocks the dose and refers to a full test below pH 7.0', () => {
    expect(planSoak(ONE_PERSON_HOUR, 6.8, settings)).toMatchObject({
      doses: [{ status: 'blocked' }],
      advice: [{ kind: 'ph_needs_full_test' }],
    });
  });
});

describe('planWaterChange', () => {
  const settings = buildSettings({ volume: 450, sanitizer: 'bromine' });

  it('gives 51 g of sodium bromide for a fresh fill of 450 gal', () => {
    expect(getFullDisplayUnits(planWaterChange(1, settings).doses[0]).grams).toBe(51);
  });

  it('scales both halves of the bromide to a partial change', () => {
    const { doses } = planWaterChange(0.5, settings);

    expect(doses.map(({ displayUnits }) => displayUnits.grams)).toEqual([13, 13]);
  });

  it('gives no dose in chlorine mode', () => {
    expect(planWaterChange(1, buildSettings()).doses).toEqual([]);
  });
});
