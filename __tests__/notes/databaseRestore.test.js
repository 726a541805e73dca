import { findDocument } from '../../dev/testAccounts';
import { ApiError } from '../../services/httpClient';
import { createAccount } from '../support/server';
import { backUpNotes, readServerTexts } from './serverNotes';
import { SimulatedDevice, syncInOrder, toSynced } from './simulatedDevice';

let account, phone, tablet;

async function shareNote(text) {
  await phone.add(text);
  await syncInOrder(phone, tablet);
}

beforeEach(async () => {
  account = await createAccount();
  const document = await findDocument(account, 'Part-145');
  phone = await SimulatedDevice.start(account, document);
  tablet = await SimulatedDevice.start(account, document);
});

describe('a database restore', () => {
  it('is followed by the upload of the notes that it lost', async () => {
    const restoreBackup = backUpNotes(account);
    await shareNote('Lost');
    restoreBackup();

    await syncInOrder(tablet, phone);

    expect([phone.summary, await readServerTexts(account)]).toEqual([toSynced('Lost'), ['Lost']]);
  });

  it('is noticed after later writes have passed the cursor', async () => {
    const restoreBackup = backUpNotes(account);
    await phone.add('Lost');
    await syncInOrder(phone);
    restoreBackup();
    await tablet.add('Later');

    await syncInOrder(tablet, phone, tablet);

    expect(tablet.summary).toEqual(toSynced('Later', 'Lost'));
  });

  it('is noticed when it undid a write that was acknowledged but not pulled', async () => {
    await shareNote('Original');
    const restoreBackup = backUpNotes(account);
    await phone.edit(phone.notes[0], 'Acknowledged');
    await phone.sync((send, request, index) =>
      index === 0 ? send() : Promise.reject(new ApiError()),
    );
    restoreBackup();
    await phone.add('Later');

    await syncInOrder(phone);

    expect(await readServerTexts(account)).toEqual(['Acknowledged', 'Later']);
  });

  it('does not replace a newer text with the restored one', async () => {
    await shareNote('Older');
    const restoreBackup = backUpNotes(account);
    await phone.edit(phone.notes[0], 'Newer');
    await syncInOrder(phone);
    restoreBackup();

    await syncInOrder(phone, tablet);

    expect([phone.summary, tablet.summary]).toEqual([toSynced('Newer'), toSynced('Newer')]);
  });

  it('gives a conflict when the restored text was edited meanwhile', async () => {
    await shareNote('Older');
    const restoreBackup = backUpNotes(account);
    await phone.edit(phone.notes[0], 'Before restore');
    await syncInOrder(phone);
    restoreBackup();
    await tablet.edit(tablet.notes[0], 'After restore');

    await syncInOrder(tablet, phone);

    expect(phone.notes).toMatchObject([
      { text: 'Before restore', serverContent: { text: 'After restore' } },
    ]);
  });

  it('does not bring back a deleted note', async () => {
    await shareNote('Deleted');
    const restoreBackup = backUpNotes(account);
    await phone.delete(phone.notes[0]);
    await syncInOrder(phone);
    restoreBackup();

    await syncInOrder(phone, tablet);

    expect([phone.summary, tablet.summary]).toEqual([[], []]);
  });

  it('does not stop an edit of a note that it lost', async () => {
    const restoreBackup = backUpNotes(account);
    await shareNote('Lost');
    restoreBackup();
    await phone.edit(phone.notes[0], 'Edited');

    await syncInOrder(phone);

    expect(await readServerTexts(account)).toEqual(['Edited']);
  });
});
