import { Mutex } from 'async-mutex';

import { ApiError, httpClient } from '../../services/httpClient';
import { createNoteApi } from '../../services/notes/noteApi';
import * as noteEdits from '../../services/notes/noteEdits';
import { listNotes } from '../../services/notes/noteList';
import { getContent } from '../../services/notes/noteRecord';
import { NoteStorage } from '../../services/notes/noteStorage';
import { syncNotes } from '../../services/notes/noteSync';

class SimulatedCrash extends Error {}

/** A device's storage, in memory. Two SimulatedDevices on one Disk are two tabs of a browser. */
export class Disk {
  values = new Map();
  mutexes = new Map();
  listeners = new Set();
  /** The process dies in place of the write that finds this at 0. */
  writesUntilCrash = Infinity;

  connect() {
    let ownListener;
    return {
      getKeys: async () => [...this.values.keys()],
      getMany: async (keys) => keys.map((key) => JSON.parse(this.values.get(key) ?? null)),
      writeMany: async (entries) => {
        if (this.writesUntilCrash-- === 0) throw new SimulatedCrash();
        for (const [key, value] of entries) {
          if (value === null) this.values.delete(key);
          else this.values.set(key, JSON.stringify(value));
        }
        for (const listener of this.listeners) {
          if (listener !== ownListener) listener(entries.map(([key]) => key));
        }
      },
      runExclusive: (lockName, task) => {
        if (!this.mutexes.has(lockName)) this.mutexes.set(lockName, new Mutex());
        return this.mutexes.get(lockName).runExclusive(task);
      },
      subscribe: (listener) => {
        ownListener = listener;
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
      },
    };
  }
}

/** The app's own storage, edit, sync and HTTP code, without React and with injectable faults. */
export class SimulatedDevice {
  isOffline = false;

  static async start(account, document, disk = new Disk()) {
    const device = Object.assign(new SimulatedDevice(), { account, document, disk });
    await device.restart();
    return device;
  }

  async restart() {
    this.storage?.close();
    this.storage = new NoteStorage({
      keyValueStore: this.disk.connect(),
      accountId: this.account.user.id,
      onChange: () => {},
    });
    await this.storage.open();
  }

  get notes() {
    return listNotes(this.storage.records);
  }

  /** Returns the sorted `[text, syncState]` pairs of the visible notes. */
  get summary() {
    return this.notes.map(({ text, syncState }) => [text, syncState]).sort();
  }

  findNote(text) {
    return this.notes.find((note) => note.text === text);
  }

  add(text, fields) {
    const { id: documentId, currentRevision: revision } = this.document;
    const location = {
      documentId,
      revisionId: revision.id,
      revision,
      sectionId: null,
      section: null,
    };
    return noteEdits.addNote(this.storage, { ...location, page: 1, text, ...fields });
  }

  edit(note, text, fields) {
    return noteEdits.editNote(this.storage, note.id, getContent(note.record), { text, ...fields });
  }

  delete(note) {
    return noteEdits.deleteNote(this.storage, note.id, getContent(note.record));
  }

  resolve(note, choice) {
    return noteEdits.resolveConflict(this.storage, note.record, choice);
  }

  /**
   * Runs one sync and returns whether it completed.
   *
   * @param {(send: () => Promise<object>, request: object, index: number) => Promise<object>} [intercept]
   *   Stands between the device and the server for each request.
   */
  async sync(intercept = (send) => send()) {
    let requestCount = 0;
    const request = async (config) => {
      if (this.isOffline) throw new ApiError();
      return intercept(() => httpClient.request(config), config, requestCount++);
    };
    try {
      await syncNotes(this.storage, createNoteApi({ request }, this.account.token));
      return true;
    } catch (error) {
      if (error instanceof SimulatedCrash) await this.restart();
      else if (!error.isNetworkError) throw error;
      return false;
    }
  }
}

/** An interceptor: the server handles the request, and its reply is lost. */
export async function loseReply(send) {
  await send().catch(() => {});
  throw new ApiError();
}

/** Returns an interceptor that runs `action` after the first reply is made and before it arrives. */
export const runInFlight = (action) => async (send, request, index) => {
  try {
    return await send();
  } finally {
    if (index === 0) await action();
  }
};

export async function syncInOrder(...devices) {
  for (const device of devices) expect(await device.sync()).toBe(true);
}

/** Returns the `summary` of a device whose notes have these texts and are synced. */
export const toSynced = (...texts) => texts.map((text) => [text, 'synced']);
