import type { ReactElement } from 'react';
import { DEFAULT_SETTINGS, type Settings } from '../../chemistry/settings';
import { DICHLOR_SWITCH_CYA_PPM } from '../../chemistry/waterLife';
import { AppText } from '../../components/AppText';
import { CheckRow } from '../../components/CheckRow';
import { SegmentedField } from '../../components/SegmentedControl';
import { createStrengthOptions, isBleachUsed } from './strengthOptions';

const KIT_OPTIONS = [
  { value: 'k2006', label: 'K-2006' },
  { value: 'k2106', label: 'K-2106' },
] as const;

/** The strongest bleach is the default, which errs toward a small dose. */
const DEFAULT_BLEACH_STRENGTH = 8.25;

interface Props {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function MoreOptions({ settings, onChange }: Props): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading">
        More options
      </AppText>
      {settings.sanitizer === 'chlorine' ? (
        <ChlorineOptions settings={settings} onChange={onChange} />
      ) : (
        <SegmentedField
          label="Bromine test kit"
          options={KIT_OPTIONS}
          value={settings.bromineKit}
          onChange={(bromineKit) => onChange({ bromineKit })}
        />
      )}
      <SegmentedField
        label="Calcium increaser strength"
        options={createStrengthOptions([77, 94])}
        value={settings.calciumStrength}
        onChange={(calciumStrength) => onChange({ calciumStrength })}
      />
    </>
  );
}

function ChlorineOptions({ settings, onChange }: Props): ReactElement {
  return (
    <>
      <CheckRow
        title="Dichlor, then liquid chlorine"
        subtitle={`Dose with dichlor after each fill, until cyanuric acid reaches ${DICHLOR_SWITCH_CYA_PPM} ppm`}
        isChecked={settings.dichlorPhase !== 'off'}
        onChange={(isChecked) => onChange({ dichlorPhase: isChecked ? 'dichlor' : 'off' })}
      />
      <CheckRow
        title="Test combined chlorine"
        subtitle="One more step, and a shock dose when it's high"
        isChecked={settings.isCombinedChlorineTested}
        onChange={(isCombinedChlorineTested) => onChange({ isCombinedChlorineTested })}
      />
      <CheckRow
        title="Household bleach"
        subtitle="As your liquid chlorine. Plain only: no scent or thickener"
        isChecked={isBleachUsed(settings)}
        onChange={(isChecked) =>
          onChange({
            chlorineStrength: isChecked
              ? DEFAULT_BLEACH_STRENGTH
              : DEFAULT_SETTINGS.chlorineStrength,
          })
        }
      />
      {isBleachUsed(settings) && (
        <SegmentedField
          label="Bleach strength"
          options={createStrengthOptions([6, 7.5, 8.25])}
          value={settings.chlorineStrength}
          onChange={(chlorineStrength) => onChange({ chlorineStrength })}
        />
      )}
    </>
  );
}
