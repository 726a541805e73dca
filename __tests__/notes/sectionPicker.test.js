import { screen, waitFor, within } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  pressButton,
  restartApp,
  setAirplaneMode,
  typeInto,
} from '../support';
import { getReaderUrl, openReader } from '../support/reader';
import { addNote, openSheet } from './notesSheet';
import { readServerNotes } from './serverNotes';

let account, part145, sections, page, firstSection, lastSection;

const findChip = async ({ sectionRef }) =>
  within(await screen.findByLabelText('Rule for this note')).getByRole('button', {
    name: sectionRef,
  });

async function expectServerSection({ id }) {
  await waitFor(async () =>
    expect(await readServerNotes(account)).toMatchObject([{ sectionId: id }]),
  );
}

beforeEach(async () => {
  account = await createAccount();
  part145 = await findDocument(account, 'Part-145');
  sections = (await account.api.get(`/revisions/${part145.currentRevision.id}/sections`)).data;
  ({ page } = sections.find((section, index) => section.page === sections[index + 1]?.page));
  firstSection = sections.find((section) => section.page === page);
  lastSection = sections.findLast((section) => section.page === page);
  await openReader({ account, code: 'Part-145', page });
  await openSheet();
});

it('preselects the first section that starts on the page', async () => {
  expect(await findChip(firstSection)).toBeSelected();
});

it('saves a note with the section that was picked offline', async () => {
  setAirplaneMode(true);

  await pressButton(lastSection.sectionRef);
  await addNote('Check with QA');
  setAirplaneMode(false);

  await expectServerSection(lastSection);
});

it('keeps the picked section in the draft over a restart', async () => {
  await typeInto('Note', 'Check with QA');
  await pressButton(lastSection.sectionRef);

  await restartApp({ url: getReaderUrl(part145, { page }) });
  await openSheet();

  expect(await findChip(lastSection)).toBeSelected();
});

it('ignores the picked section once the page is one without it', async () => {
  const otherSection = sections.find((section) => section.page === sections.at(-1).page);
  setAirplaneMode(true);
  await pressButton(lastSection.sectionRef);

  await typeInto('Page', String(otherSection.page));
  await typeInto('Note', 'Check with QA');
  await pressButton('Add note');

  expect(await screen.findByText(new RegExp(`· page ${otherSection.page}$`))).toHaveTextContent(
    otherSection.sectionRef,
    { exact: false },
  );
});

it('keeps the picked section when the text is edited', async () => {
  await pressButton(lastSection.sectionRef);
  await addNote('Check with QA');

  await pressButton('Edit note');
  await screen.findByText(`Rule for this note: ${lastSection.sectionRef}`);
  await typeInto('Note', 'QA agreed');
  await pressButton('Save note');

  await waitFor(async () =>
    expect(await readServerNotes(account)).toMatchObject([
      { text: 'QA agreed', sectionId: lastSection.id },
    ]),
  );
});
