import { findDocument } from '../../dev/testAccounts';
import { createAccount, setFaults } from '../support/server';
import { readServerTexts } from './serverNotes';
import { loseReply, runInFlight, SimulatedDevice, syncInOrder, toSynced } from './simulatedDevice';

let account, document, phone, tablet;

async function shareNote(text) {
  await phone.add(text);
  await syncInOrder(phone, tablet);
}

async function createConflictOnPhone() {
  await shareNote('Original');
  await tablet.edit(tablet.notes[0], 'From tablet');
  await phone.edit(phone.notes[0], 'From phone');
  await syncInOrder(tablet, phone);
}

beforeEach(async () => {
  account = await createAccount();
  document = await findDocument(account, 'Part-145');
  phone = await SimulatedDevice.start(account, document);
  tablet = await SimulatedDevice.start(account, document);
});

describe('a lost reply', () => {
  it('gives one note and no conflict', async () => {
    await phone.add('First');
    await phone.sync(loseReply);

    await syncInOrder(phone);

    expect(phone.summary).toEqual(toSynced('First'));
    expect(await readServerTexts(account)).toEqual(['First']);
  });

  it('does not make a later edit conflict, across a restart', async () => {
    await phone.add('First');
    await phone.sync(loseReply);
    await phone.edit(phone.notes[0], 'Second');
    await phone.restart();

    await syncInOrder(phone, tablet);

    expect([phone.summary, tablet.summary]).toEqual([toSynced('Second'), toSynced('Second')]);
  });

  it('does not swallow an edit back to the earlier text', async () => {
    await shareNote('Original');
    await phone.edit(phone.notes[0], 'Edited');
    await phone.sync(loseReply);
    await phone.edit(phone.notes[0], 'Original');

    await syncInOrder(phone);

    expect(await readServerTexts(account)).toEqual(['Original']);
  });

  it('does not swallow the deletion of the new note', async () => {
    await phone.add('First');
    await phone.sync(loseReply);
    await phone.delete(phone.notes[0]);

    await syncInOrder(phone);

    expect([phone.summary, await readServerTexts(account)]).toEqual([[], []]);
  });
});

describe('an edit', () => {
  it('survives a push that is in flight', async () => {
    await phone.add('First');

    await phone.sync(runInFlight(() => phone.edit(phone.notes[0], 'Second')));

    expect(await readServerTexts(account)).toEqual(['Second']);
  });

  it('survives a pull that is in flight', async () => {
    await shareNote('Original');
    await tablet.edit(tablet.notes[0], 'From tablet');
    await syncInOrder(tablet);

    await phone.sync(runInFlight(() => phone.edit(phone.notes[0], 'From phone')));

    expect(phone.notes).toMatchObject([
      { text: 'From phone', serverContent: { text: 'From tablet' } },
    ]);
  });

  it('conflicts with a version that arrived while its form was open', async () => {
    await shareNote('Original');
    const openedNote = phone.notes[0];
    await tablet.edit(tablet.notes[0], 'From tablet');
    await syncInOrder(tablet, phone);

    await phone.edit(openedNote, 'From phone');

    expect(phone.notes).toMatchObject([
      { text: 'From phone', serverContent: { text: 'From tablet' } },
    ]);
  });

  it('reaches every device when the clocks are wrong', async () => {
    await shareNote('Original');
    jest.useFakeTimers({ now: new Date('2001-01-01') });
    await tablet.edit(tablet.notes[0], 'Written in the past');
    jest.setSystemTime(new Date('2090-01-01'));
    await phone.add('Written in the future');
    jest.useRealTimers();

    await syncInOrder(phone, tablet, phone);

    const expected = toSynced('Written in the future', 'Written in the past');
    expect([phone.summary, tablet.summary]).toEqual([expected, expected]);
  });
});

describe('a conflict', () => {
  it('shows both texts on the second device to sync', async () => {
    await createConflictOnPhone();

    expect(phone.notes).toMatchObject([
      { syncState: 'conflict', text: 'From phone', serverContent: { text: 'From tablet' } },
    ]);
  });

  it.each([
    ['local', ['From phone']],
    ['server', ['From tablet']],
    ['both', ['From phone', 'From tablet']],
  ])('is resolved everywhere by keeping %s', async (choice, texts) => {
    await createConflictOnPhone();

    await phone.resolve(phone.notes[0], choice);
    await syncInOrder(phone, tablet);

    expect([phone.summary, tablet.summary]).toEqual([toSynced(...texts), toSynced(...texts)]);
  });

  it('ignores a choice that was made before the server text changed again', async () => {
    await createConflictOnPhone();
    const shownNote = phone.notes[0];
    await tablet.edit(tablet.notes[0], 'Unseen');
    await syncInOrder(tablet, phone);

    await phone.resolve(shownNote, 'local');

    expect(phone.notes).toMatchObject([
      { syncState: 'conflict', serverContent: { text: 'Unseen' } },
    ]);
  });

  it('does not arise from equal edits', async () => {
    await shareNote('Original');
    await tablet.edit(tablet.notes[0], 'Equal');
    await phone.edit(phone.notes[0], 'Equal');

    await syncInOrder(tablet, phone);

    expect(phone.summary).toEqual(toSynced('Equal'));
  });

  it('keeps an edit of a note that another device deleted', async () => {
    await shareNote('Original');
    await tablet.delete(tablet.notes[0]);
    await phone.edit(phone.notes[0], 'Edited');
    await syncInOrder(tablet, phone);
    expect(phone.summary).toEqual([['Edited', 'conflict']]);

    await phone.resolve(phone.notes[0], 'local');
    await syncInOrder(phone, tablet);

    expect(tablet.summary).toEqual(toSynced('Edited'));
  });

  it('stops the deletion of a note that another device edited', async () => {
    await shareNote('Original');
    await tablet.edit(tablet.notes[0], 'Edited');
    await phone.delete(phone.notes[0]);

    await syncInOrder(tablet, phone);

    expect(phone.notes).toMatchObject([{ isDeleted: true, serverContent: { text: 'Edited' } }]);
  });

  it('follows a forced 409 without a retry loop', async () => {
    await shareNote('Original');
    await setFaults({ conflict: true });
    await phone.edit(phone.notes[0], 'Edited');

    await syncInOrder(phone);

    expect(phone.summary).toEqual([['Edited', 'conflict']]);
  });
});

describe('a refused write', () => {
  it('keeps its text and the reason, and lets other notes through', async () => {
    await phone.add('Refused', { page: 9999 });
    await phone.add('Accepted');

    await syncInOrder(phone);

    expect(phone.notes).toMatchObject([
      { text: 'Refused', syncState: 'refused', refusal: expect.stringContaining('9999') },
      { text: 'Accepted', syncState: 'synced' },
    ]);
  });

  it('is sent again after an edit', async () => {
    await phone.add('Refused', { page: 9999 });
    await syncInOrder(phone);

    await phone.edit(phone.notes[0], 'Corrected', { page: 1 });
    await syncInOrder(phone);

    expect(phone.summary).toEqual(toSynced('Corrected'));
  });
});

it('takes no page of a captive portal for an acknowledgement', async () => {
  await phone.add('First');

  await expect(phone.sync(async () => ({ data: '<html>Log in</html>' }))).rejects.toThrow();

  expect(phone.summary).toEqual([['First', 'pending']]);
});

describe('two tabs on one storage', () => {
  let otherTab;

  beforeEach(async () => {
    otherTab = await SimulatedDevice.start(account, document, phone.disk);
  });

  it('send each new note once', async () => {
    await Promise.all([phone.add('First tab'), otherTab.add('Second tab')]);

    await Promise.all([phone.sync(), otherTab.sync()]);

    expect(await readServerTexts(account)).toEqual(['First tab', 'Second tab']);
  });

  it('keep both unsent edits of one note', async () => {
    await shareNote('Original');
    const [note] = phone.notes;

    await Promise.all([phone.edit(note, 'First tab'), otherTab.edit(note, 'Second tab')]);
    await syncInOrder(otherTab);

    expect(await readServerTexts(account)).toEqual(['First tab', 'Second tab']);
  });
});
