import { createSelector } from '@reduxjs/toolkit';
import type { Dose } from '../../storage/schemas/dose';
import { createHistoryFold } from '../history/createHistoryFold';
import { selectRecords } from '../history/historySelectors';
import type { RootState } from '../types';

function getLaterDose(first: Dose | undefined, second: Dose | undefined): Dose | undefined {
  return (second?.appliedAt ?? '') > (first?.appliedAt ?? '') ? second : first;
}

const findLastAppliedDose = createHistoryFold<Dose | undefined>(undefined, (lastDose, { doses }) =>
  doses.reduce(getLaterDose, lastDose),
);

export const selectLastAppliedDose = createSelector(
  [selectRecords, (state: RootState) => state.preferences.deletedDose],
  (records, deletedDose) => getLaterDose(deletedDose, findLastAppliedDose(records)),
);

export const selectLatestWaterChange = createSelector([selectRecords], (records) =>
  records.find((record) => record.type === 'water_change'),
);

/** Returns the newest water change, or a later addition of sodium bromide. */
export const selectLatestBromideChange = createSelector([selectRecords], (records) =>
  records.find(
    ({ type, doses }) =>
      type === 'water_change' || (type === 'addition' && doses[0]?.parameter === 'NaBr'),
  ),
);

/** Returns the id of the newest test, unless a water change has made its readings irrelevant. */
export const selectRetestableId = createSelector([selectRecords], (records) => {
  const record = records.find(({ type }) => type === 'test' || type === 'water_change');
  return record?.type === 'test' ? record.id : null;
});
