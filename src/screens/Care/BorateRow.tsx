import { useState, type ReactElement } from 'react';
import { FormSheet } from '../../components/FormSheet';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { recordBorateLevel } from '../../store/care/careThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectWaterState } from '../../store/water/waterState';

const BORATE_RANGE_PPM = { min: 0, max: 80 };

export function BorateRow(): ReactElement {
  const dispatch = useAppDispatch();
  const boratePpm = Math.round(useAppSelector(selectWaterState).boratePpm);
  const [editedPpm, setEditedPpm] = useState<number | null>(null);

  function saveLevel(levelPpm: number): void {
    if (levelPpm !== boratePpm) dispatch(recordBorateLevel(levelPpm));
    setEditedPpm(null);
  }

  return (
    <>
      <ListRow
        icon="waves"
        title="Borates"
        subtitle={`${boratePpm > 0 ? `${boratePpm} ppm` : 'None'} in this water`}
        onPress={() => setEditedPpm(boratePpm)}
      />
      {editedPpm !== null && (
        <FormSheet
          title="Borates in this water"
          body="They make acid doses larger, so enter a level only if you are sure of it. A fresh fill sets it back to 0."
          submitLabel="Save"
          onSubmit={() => saveLevel(editedPpm)}
          onCancel={() => setEditedPpm(null)}
        >
          <Stepper
            fieldName="borates"
            value={editedPpm}
            unit="ppm"
            range={BORATE_RANGE_PPM}
            increment={5}
            onChange={setEditedPpm}
          />
        </FormSheet>
      )}
    </>
  );
}
