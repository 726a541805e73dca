import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeInto } from '../support';
import { expectMarkedBlock, findPdfPage, openReader } from '../support/reader';

async function findText(text, params) {
  await openReader({ code: 'Part-145', ...params });
  await pressButton('Find in this document');
  await typeInto('Find in this document', text);
}

async function readCounter() {
  const counter = await screen.findByText(/^\d+ of \d+$/);
  const [number, count] = counter.props.children.match(/\d+/g).map(Number);
  return { number, count };
}

it('shows the page of the match in the PDF', async () => {
  await findText('paper ledger');

  await waitFor(async () => expect(await findPdfPage()).toBe(9));
});

it('quotes the match above the PDF', async () => {
  await findText('PAPER ledger');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('paper ledger');
});

it('highlights the match in the text', async () => {
  await findText('paper ledger', { viewMode: 'text' });

  await expectMarkedBlock('paper ledger');
});

it('starts at the position', async () => {
  await findText('accountable manager', {
    sectionRef: '145.A.30',
    blockIndex: 5,
    viewMode: 'text',
  });

  await readCounter();
  await expectMarkedBlock(/to run compliance monitoring/);
});

it('goes to the next match', async () => {
  await findText('accountable manager', {
    sectionRef: '145.A.30',
    blockIndex: 5,
    viewMode: 'text',
  });
  await readCounter();

  await pressButton('Next match');

  await expectMarkedBlock(/the safety management processes/);
});

it('goes from the first match back to the last', async () => {
  await findText('accountable manager');
  const { count } = await readCounter();

  await pressButton('Previous match');

  expect(await readCounter()).toEqual({ number: count, count });
});

it.each(['pizza', '.*', '(('])('says that "%s" has no matches', async (text) => {
  await findText(text);

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
