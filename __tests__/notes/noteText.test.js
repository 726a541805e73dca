import { formatNoteExport } from '../../utils/noteExport';
import { groupNotes } from '../../utils/noteGroups';
import { createNoteSchema, MAX_NOTE_LENGTH, splitNoteText } from '../../utils/noteText';

describe('the note form schema', () => {
  const parseNote = (fields) =>
    createNoteSchema(20).safeParse({ text: 'Text', page: '1', ...fields });

  it('removes characters that the server refuses, and keeps emoji', () => {
    expect(parseNote({ text: ' a\0b\uD83D c\uDEEB🛫\n' }).data.text).toBe('ab c🛫');
  });

  it('counts an emoji as one character', () => {
    expect(parseNote({ text: '🛫'.repeat(MAX_NOTE_LENGTH) }).success).toBe(true);
  });

  it('accepts a page with spaces and leading zeros', () => {
    expect(parseNote({ page: ' 07 ' }).data.page).toBe(7);
  });

  it.each(['', '0', '21', '1.5', '-1', '1e1', 'ten'])('refuses page "%s"', (page) => {
    expect(parseNote({ page }).error.issues[0].message).toBe('Enter a page from 1 to 20');
  });
});

describe('splitNoteText', () => {
  it('splits a long text between words and loses none', () => {
    const text = Array.from({ length: 1000 }, (_, index) => `word${index}`).join(' ');

    const parts = splitNoteText(text);

    expect(parts.map((part) => part.length <= MAX_NOTE_LENGTH)).toEqual([true, true]);
    expect(parts.join(' ')).toBe(text);
  });

  it('never splits an emoji', () => {
    expect(splitNoteText('🛫'.repeat(MAX_NOTE_LENGTH + 1))).toEqual([
      '🛫'.repeat(MAX_NOTE_LENGTH),
      '🛫',
    ]);
  });
});

describe('the export', () => {
  const documents = [{ id: 'oro', code: 'Part-ORO', title: 'Organisation requirements' }];
  const createNote = (fields) => ({
    documentId: 'oro',
    revision: { label: 'Sep 2025' },
    section: { ref: 'ORO.FTL.205', title: 'Flight duty period' },
    page: 9,
    editedAt: '2026-03-02T12:00:00',
    ...fields,
  });
  const formatExport = (...notes) => formatNoteExport(groupNotes(notes, documents));

  it('lists each note with its rule, page and revision, in page order', () => {
    const exported = formatExport(
      createNote({ text: 'Second\nline' }),
      createNote({ text: 'First', section: null, page: 1 }),
    );

    expect(exported.split('\n')).toEqual([
      'Part-ORO: Organisation requirements',
      '===================================',
      '',
      'Page 1, Sep 2025, written 2 March 2026',
      'First',
      '',
      'ORO.FTL.205 Flight duty period',
      'Page 9, Sep 2025, written 2 March 2026',
      'Second',
      'line',
      '',
    ]);
  });

  it('holds both texts of a conflict', () => {
    const note = createNote({
      text: 'Local text',
      serverContent: createNote({ text: 'Server text' }),
    });

    expect(formatExport(note)).toMatch(/Local text[^]*version from another device\nServer text/);
  });
});
