import { diffRecords } from './diffRecords';

const [first, second, third, fourth] = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

describe('diffRecords', () => {
  it('finds no change in a copy of the history', () => {
    const changes = diffRecords([first, second], [first, second]);

    expect(changes).toEqual({ savedRecords: [], deletedIds: new Set() });
  });

  it('finds a record added at either end', () => {
    const changes = diffRecords([second, third], [first, second, third, fourth]);

    expect(changes).toEqual({ savedRecords: [first, fourth], deletedIds: new Set() });
  });

  it('reports a new version of a record as saved, not deleted', () => {
    const edited = { ...second, note: 'Cloudy' };

    const changes = diffRecords([first, second, third], [first, edited, third]);

    expect(changes).toEqual({ savedRecords: [edited], deletedIds: new Set() });
  });

  it('finds deleted records that are not adjacent', () => {
    const changes = diffRecords([first, second, third, fourth], [second, fourth]);

    expect(changes).toEqual({ savedRecords: [], deletedIds: new Set(['a', 'c']) });
  });
});
