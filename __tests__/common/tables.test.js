import { layOutTable, measureColumns } from '../../utils/tables';

it('makes a column as wide as its longest body cell', () => {
  expect(measureColumns([['Start of the FDP'], ['0600–1329']], 1)).toEqual([9]);
});

it('measures every column of a table whose rows differ in length', () => {
  expect(measureColumns([['Sectors'], ['1–2', '13:00']], 1)).toEqual([7, 5]);
});

it('stops a pinned table at column edges, also at its end', () => {
  expect(layOutTable([100, 80, 80, 80, 80], 300)).toMatchObject({
    snapOffsets: [0, 80, 160],
    tableWidth: 460,
  });
});

it('pins nothing when a column would not fit beside the first', () => {
  expect(layOutTable([100, 250], 300).snapOffsets).toBeUndefined();
});
