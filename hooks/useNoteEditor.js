import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getContent } from '../services/notes/noteRecord';
import { useNoteStore } from '../stores/noteStore';
import { findSectionAtPage, listSectionsOnPage, toAnchor } from '../utils/contents';
import { createNoteSchema } from '../utils/noteText';
import { useContents } from './useContents';
import { STORAGE_FAILURE_MESSAGE, reportStorageFailure, useNoteActions } from './useNotes';

/**
 * A draft is `{ id, noteId, base, values, savedAt }`. `noteId` is null for a new note. `base` is
 * the content that an edit started from, or the position at which a new note was started.
 * `values.pickedSectionId` is null until the user picks one of the page's sections.
 */
function findLatestDraft(isMatch) {
  const drafts = [...useNoteStore.getState().drafts.values()].filter(isMatch);
  return drafts.sort((first, second) => second.savedAt - first.savedAt)[0];
}

const toFormValues = ({ text, page }) => ({ text, page: String(page), pickedSectionId: null });

const toSectionFields = (section) => ({
  sectionId: section?.id ?? null,
  section: section ? toAnchor(section) : null,
});

function hasTypedText({ noteId, base }, values) {
  if (noteId === null) return values.text.trim() !== '';
  return values.text !== base.text || values.page !== String(base.page);
}

// A resumed draft gets a new id, since another browser tab may still be writing under the old one.
const resumeDraft = (stored) => (stored ? { ...stored, id: randomUUID(), source: stored } : null);

async function storeDraft({ source, ...draft }, values) {
  const { storage, drafts } = useNoteStore.getState();
  const isKept = values !== null && hasTypedText(draft, values);
  await storage.writeDraft(draft.id, isKept ? { ...draft, values, savedAt: Date.now() } : null);
  if (source && drafts.get(source.id)?.savedAt === source.savedAt) {
    await storage.writeDraft(source.id, null);
  }
}

/** The form that adds or edits a note of the open document. Every keystroke is stored as a draft. */
export function useNoteEditor({ document, revision, sections, page, section }) {
  const { addNote, editNote } = useNoteActions();
  const isOfDocument = ({ base }) => base.documentId === document.id;
  // Null until the user types, so that an untouched form follows the Reader's page.
  const [draft, setDraft] = useState(() => resumeDraft(findLatestDraft(isOfDocument)));
  // Two keystrokes can arrive before a render, and must share one draft.
  const draftRef = useRef(draft);
  const isSavingRef = useRef(false);

  const { label, publishedAt, pageCount } = revision;
  const base = draft?.base ?? {
    documentId: document.id,
    revisionId: revision.id,
    revision: { label, publishedAt, pageCount },
    ...toSectionFields(section),
    page,
    text: '',
  };
  const isOpenRevision = base.revisionId === revision.id;
  const { data: otherContents = [] } = useContents(isOpenRevision ? undefined : base.revisionId);
  const contents = isOpenRevision ? sections : otherContents;
  const schema = createNoteSchema(isOpenRevision ? pageCount : base.revision.pageCount);
  const form = useForm({
    defaultValues: draft?.values ?? toFormValues(base),
    resolver: zodResolver(schema),
  });

  const [pageText, pickedSectionId] = useWatch({
    control: form.control,
    name: ['page', 'pickedSectionId'],
  });
  const typedPage = schema.shape.page.safeParse(pageText).data;

  /** Returns the picked section if it is on `notePage`, otherwise the default for that page. */
  function resolveSectionFields(notePage) {
    const picked = listSectionsOnPage(contents, notePage).find(({ id }) => id === pickedSectionId);
    if (!picked && notePage === base.page && base.sectionId !== null) {
      return { sectionId: base.sectionId, section: base.section };
    }
    return toSectionFields(picked ?? findSectionAtPage(contents, notePage));
  }

  const { setValue } = form;
  useEffect(() => {
    if (draft === null) setValue('page', String(page));
  }, [draft, page, setValue]);

  function replaceDraft(next) {
    draftRef.current = next;
    setDraft(next);
  }

  function openDraft(next) {
    replaceDraft(next);
    form.reset(next?.values ?? toFormValues(next?.base ?? { text: '', page }));
  }

  function handleChange() {
    const values = form.getValues();
    const current = draftRef.current ?? { id: randomUUID(), noteId: null, base };
    const isBlank =
      current.noteId === null &&
      values.text === '' &&
      !values.pickedSectionId &&
      values.page === String(current.base.page);
    replaceDraft(isBlank ? null : current);
    storeDraft(current, values).catch(reportStorageFailure);
  }

  function pickSection(sectionId) {
    setValue('pickedSectionId', sectionId);
    handleChange();
  }

  function startEdit(note) {
    if (draftRef.current?.noteId === note.id) return;
    const stored = findLatestDraft(({ noteId }) => noteId === note.id);
    openDraft(
      resumeDraft(stored) ?? { id: randomUUID(), noteId: note.id, base: getContent(note.record) },
    );
    form.setFocus('text');
  }

  /** Drops the draft. After an edit, a half-typed new note returns to the form. */
  async function closeDraft() {
    const closed = draftRef.current;
    const interrupted =
      closed?.noteId && findLatestDraft((stored) => isOfDocument(stored) && stored.noteId === null);
    openDraft(resumeDraft(interrupted));
    if (closed) await storeDraft(closed, null).catch(reportStorageFailure);
  }

  async function saveNote(values) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const fields = { ...values, ...resolveSectionFields(values.page) };
    try {
      if (draft?.noteId) await editNote(draft.noteId, base, fields);
      else await addNote({ ...base, ...fields });
      await closeDraft();
    } catch {
      form.setError('text', { message: STORAGE_FAILURE_MESSAGE });
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    form,
    base,
    editedNoteId: draft?.noteId ?? null,
    isResumed: Boolean(draft?.source),
    hasChanges: () => draft !== null && hasTypedText(draft, form.getValues()),
    pageSections: listSectionsOnPage(contents, typedPage),
    sectionId: resolveSectionFields(typedPage).sectionId,
    pickSection,
    handleChange,
    startEdit,
    closeDraft,
    submit: () => form.handleSubmit(saveNote)(),
  };
}
