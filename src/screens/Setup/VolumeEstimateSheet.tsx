import { useState, type ReactElement } from 'react';
import { clampToRange } from '../../chemistry/numbers';
import type { VolumeUnit } from '../../chemistry/settings';
import { VOLUME_LIMITS } from '../../chemistry/units';
import { estimateVolume, type TubDimensions } from '../../chemistry/volume';
import { FormSheet } from '../../components/FormSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { formatNumber } from '../../formatting/numbers';

const SHAPE_OPTIONS = [
  { value: 'rectangular', label: 'Square' },
  { value: 'round', label: 'Round' },
] as const;

const LENGTH_SCALES = {
  gal: {
    name: 'inches',
    increment: 2,
    range: { min: 16, max: 200 },
    typicalSide: 76,
    typicalDepth: 28,
  },
  L: { name: 'cm', increment: 5, range: { min: 40, max: 500 }, typicalSide: 195, typicalDepth: 70 },
};

const DIMENSION_ADJECTIVES = { width: 'across', length: 'long', depth: 'deep' };

interface Props {
  unit: VolumeUnit;
  onAccept: (displayVolume: number) => void;
  onCancel: () => void;
}

export function VolumeEstimateSheet({ unit, onAccept, onCancel }: Props): ReactElement {
  const scale = LENGTH_SCALES[unit];
  const [tub, setTub] = useState<TubDimensions>({
    shape: 'rectangular',
    width: scale.typicalSide,
    length: scale.typicalSide,
    depth: scale.typicalDepth,
  });
  const volume = clampToRange(estimateVolume(tub, unit), VOLUME_LIMITS[unit]);
  const dimensions =
    tub.shape === 'round' ? (['width', 'depth'] as const) : (['width', 'length', 'depth'] as const);

  return (
    <FormSheet
      title="Find your volume"
      body="Look in the owner's manual, or on the plate behind the equipment door. Or measure inside at the waterline: this estimate allows for seats."
      submitLabel={`Use ${formatNumber(volume)} ${unit}`}
      onSubmit={() => onAccept(volume)}
      onCancel={onCancel}
    >
      <SegmentedControl
        isOnSurface
        label="Shape"
        options={SHAPE_OPTIONS}
        value={tub.shape}
        onChange={(shape) => setTub({ ...tub, shape })}
      />
      {dimensions.map((dimension) => (
        <Stepper
          key={dimension}
          fieldName={dimension}
          value={tub[dimension]}
          unit={`${scale.name} ${DIMENSION_ADJECTIVES[dimension]}`}
          range={scale.range}
          increment={scale.increment}
          onChange={(value) => setTub({ ...tub, [dimension]: value })}
        />
      ))}
    </FormSheet>
  );
}
