import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeInto } from '../support';
import { expectReaderAt, openReader } from '../support/reader';

const findRow = (name, options) => screen.findByRole('button', { name, ...options });

async function openContents(params) {
  await openReader({ code: 'Part-145', ...params });
  await pressButton('Contents');
}

it('marks the current section', async () => {
  await openContents({ sectionRef: 'AMC1 145.A.30(d)' });

  expect(await findRow(/^AMC1 145.A.30\(d\) /, { selected: true })).toBeOnTheScreen();
});

it('opens a rule at its page', async () => {
  await openContents();

  await pressButton(/^145.A.40 /);

  await expectReaderAt('Part-145', 4);
});

it('lists the AMC and GM below their rule', async () => {
  await openContents();
  await findRow(/^145.A.30 /);
  expect(screen.queryByText('AMC1 145.A.30(a)')).toBeNull();

  await pressButton('2 AMC and GM of 145.A.30');

  expect(await findRow(/^AMC1 145.A.30\(a\) /)).toBeOnTheScreen();
});

it('lists the rules of a subpart when it is expanded', async () => {
  await openContents({ code: 'Part-ORO' });

  await pressButton(/^SUBPART MLR/);

  expect(await findRow(/^ORO.MLR.115 /)).toBeOnTheScreen();
});

it.each(['145.a.55', '145 A 55', '145A55', 'RECORD keeping'])('filters by "%s"', async (text) => {
  await openContents();

  await typeInto('Filter by number or title', text);

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /, page \d+$/ })).toHaveLength(1),
  );
  expect(await findRow(/^145.A.55 /)).toBeOnTheScreen();
});

it('says so when no heading matches the filter', async () => {
  await openContents();

  await typeInto('Filter by number or title', 'pizza');

  expect(await screen.findByText('No such heading')).toBeOnTheScreen();
});
