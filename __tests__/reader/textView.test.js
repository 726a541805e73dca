import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share, StyleSheet } from 'react-native';

import { createAccount, findDocument, pressButton, restartApp } from '../support';
import {
  expectMarkedBlock,
  expectReaderAt,
  expectTopRow,
  findPageIndicator,
  getReaderUrl,
  openReader,
  publishEdition,
} from '../support/reader';

const ROW_HEIGHT = 100;
const SAFETY_POLICY = /sets and champions the safety policy/;

const openText = (params) => openReader({ code: 'Part-145', viewMode: 'text', ...params });

const getRows = () => screen.getAllByTestId('text-row');

const findRow = (text) => getRows().find((row) => within(row).queryByText(text));

function layOutRows() {
  for (const row of getRows()) {
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: ROW_HEIGHT } } });
  }
}

/** Scrolls to the row with `text`, once the rows above the first one have been added. */
function scrollToRow(text, { extraContentHeight = 0 } = {}) {
  layOutRows();
  layOutRows();
  const nativeEvent = {
    contentOffset: { y: getRows().indexOf(findRow(text)) * ROW_HEIGHT },
    contentSize: { height: getRows().length * ROW_HEIGHT + extraContentHeight },
  };
  fireEvent.scroll(screen.getByTestId('text-view'), { nativeEvent });
}

describe('switching views', () => {
  it('shows the text at the rule that the PDF was opened at', async () => {
    await openReader({ code: 'Part-145', sectionRef: 'AMC1 145.A.30(d)' });

    await pressButton('Show as text');

    await expectTopRow('AMC1 145.A.30(d)');
  });

  it('shows the PDF at the page that the text was scrolled to', async () => {
    await openText();
    scrollToRow(SAFETY_POLICY);

    await pressButton('Show as PDF');

    await expectReaderAt('Part-145', 2);
  });

  it('remembers the choice over a restart', async () => {
    const { document } = await openReader();
    await pressButton('Show as text');

    await restartApp({ url: getReaderUrl(document) });

    expect(await screen.findByTestId('text-view')).toBeOnTheScreen();
  });
});

describe('the text', () => {
  it('renders only the rows around the position', async () => {
    await openText({ sectionRef: '145.A.50' });

    layOutRows();

    expect(screen.getByText('145.A.48')).toBeOnTheScreen();
    expect(screen.queryByText(SAFETY_POLICY)).toBeNull();
    expect(screen.queryByText('End of the document')).toBeNull();
  });

  it('ignores a scroll event that belongs to another set of rows', async () => {
    await openText();

    scrollToRow(SAFETY_POLICY, { extraContentHeight: 900 });

    expect(await findPageIndicator()).toHaveAccessibleName(/^Page 1 of/);
  });

  it('heads a section with its kind and its source act', async () => {
    await openText({ sectionRef: '145.A.30' });

    await expectTopRow('Rule');
    await expectTopRow('Regulation (EU) 2021/1963');
  });

  it('marks the clause of a citation', async () => {
    await openText({ sectionRef: '145.A.30', page: 2, blockIndex: 2 });

    await expectMarkedBlock(SAFETY_POLICY);
  });

  it('shows the lead-in above a cited clause', async () => {
    await openText({ sectionRef: '145.A.30', paragraph: '(a)(2)' });

    await expectTopRow(/names an accountable manager/);
  });

  it('shows a table by its cells', async () => {
    await openText({ code: 'Part-ORO', sectionRef: 'ORO.FTL.205', blockIndex: 6 });

    await expectMarkedBlock('0600–1329');
  });

  it('dates text that is not yet in force', async () => {
    await openText({ code: 'Part-ORO', sectionRef: 'ORO.FTL.250' });

    const row = findRow(/^Sample illustration of future text/);
    expect(within(row).getByText('Applies from 1 January 2035')).toBeOnTheScreen();
  });

  it('dates text that has expired', async () => {
    await openText({ sectionRef: '145.A.55' });

    const row = findRow(/^Sample illustration of expired text/);
    expect(within(row).getByText('Applied until 31 December 2020')).toBeOnTheScreen();
  });

  it('grows with the text size', async () => {
    await openText({ sectionRef: '145.A.30' });
    const getFontSize = () =>
      StyleSheet.flatten(screen.getByText(SAFETY_POLICY, { hidden: true }).props.style).fontSize;
    const initialSize = getFontSize();

    await pressButton('Text size');
    await pressButton('Larger text');

    expect(getFontSize()).toBeCloseTo(initialSize * 1.15);
  });
});

describe('links', () => {
  async function followLinkToPart66() {
    await openText({ sectionRef: '145.A.30', blockIndex: 12 });
    fireEvent.press(await screen.findByRole('link', { name: '66.A.20(a)(1)' }));
    await screen.findByRole('button', { name: /^Part-66, / });
  }

  it('opens a rule of another document', async () => {
    await followLinkToPart66();

    expect(await findPageIndicator()).toHaveAccessibleName(/, 66.A.20,/);
  });

  it('opens the paragraph that a link names', async () => {
    await followLinkToPart66();

    await expectMarkedBlock(/category A/i);
  });

  it('opens the version of a paragraph that is in force', async () => {
    await openText({ sectionRef: '145.A.55', paragraph: '(f)' });

    await expectMarkedBlock(/own procedures set the format/);
  });

  it('returns to the same clause with Back', async () => {
    await followLinkToPart66();

    await pressButton('Back');

    await expectMarkedBlock(/^Task-trained staff/);
  });

  it('opens an AMC from the list of its rule', async () => {
    await openText({ sectionRef: '145.A.30' });

    await pressButton('2 AMC');
    await pressButton(/^AMC1 145.A.30\(d\) /);

    await expectTopRow('AMC1 145.A.30(d)');
  });

  it('opens the PDF page of a figure', async () => {
    await openText({ code: 'SERA', sectionRef: 'SERA.3210', blockIndex: 12 });

    fireEvent.press(await screen.findByText('See it on page 3'));

    await expectReaderAt('SERA', 3);
  });
});

describe('quoting', () => {
  async function selectSafetyPolicy() {
    const { account, document } = await openText({ sectionRef: '145.A.30' });
    fireEvent.press(await screen.findByText(SAFETY_POLICY));
    const [revision] = (await account.api.get(`/documents/${document.id}/revisions`)).data;
    return revision;
  }

  it('copies a clause below its lead-in', async () => {
    await selectSafetyPolicy();

    await pressButton('Copy with citation');

    await screen.findByText('Copied');
    expect(await Clipboard.getStringAsync()).toMatch(
      /^\(a\) Each maintenance organisation .*\n {2}\[…\]\n {2}2\. sets and champions/,
    );
  });

  it('says that the edition of a copied rule is superseded', async () => {
    const account = await createAccount();
    const { id: revisionId } = (await findDocument(account, 'Part-ORO')).currentRevision;
    await publishEdition(account);
    await openText({ account, code: 'Part-ORO', revisionId, sectionRef: 'ORO.FTL.205' });
    await pressButton('Quote ORO.FTL.205');

    await pressButton('Copy with citation');

    await screen.findByText('Copied');
    expect(await Clipboard.getStringAsync()).toContain('edition (superseded), Part-ORO');
  });

  it('copies a table', async () => {
    await openText({ code: 'Part-ORO', sectionRef: 'ORO.FTL.205', blockIndex: 6 });
    fireEvent.press((await screen.findAllByText('Quote the table'))[0]);

    await pressButton('Copy with citation');

    await screen.findByText('Copied');
    expect(await Clipboard.getStringAsync()).toContain('0600–1329 | 13:00');
  });

  it('shares a clause with the book, edition, rule, paragraph and printed page', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const { bookTitle, label, bookPages } = await selectSafetyPolicy();

    await pressButton('Share with citation');

    expect(share.mock.lastCall[0].message).toContain(
      `Source: ${bookTitle}, ${label} edition, Part-145, 145.A.30(a)(2), page ${bookPages[1]}`,
    );
  });
});
