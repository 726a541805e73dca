// Part of every key, so that a later format can migrate these values and never overwrites them.
const FORMAT_VERSION = 1;

/** Returns a copy of `items` with `[id, item]` changes applied; a null item removes its id. */
function applyChanges(items, changes) {
  if (changes.length === 0) return items;
  const next = new Map(items);
  for (const [id, item] of changes) {
    if (item === null) next.delete(id);
    else next.set(id, item);
  }
  return next;
}

/**
 * One account's note records, drafts and feed checkpoint, each under its own key.
 *
 * The key-value store is the source of truth, because browser tabs share it: a record is read
 * and written under its lock. `records` and `drafts` are in-memory copies for rendering.
 */
export class NoteStorage {
  records = new Map();
  drafts = new Map();
  #isClosed = false;
  #unsubscribe = null;
  #keyValueStore;
  #prefix;
  #checkpointKey;
  #onChange;

  constructor({ keyValueStore, accountId, onChange }) {
    this.#keyValueStore = keyValueStore;
    this.#prefix = `notes/v${FORMAT_VERSION}/${accountId}/`;
    this.#checkpointKey = `${this.#prefix}checkpoint`;
    this.#onChange = onChange;
  }

  async open() {
    this.#unsubscribe ??= this.#keyValueStore.subscribe((keys) => this.#reload(keys));
    await this.#reload(await this.#keyValueStore.getKeys());
  }

  close() {
    this.#isClosed = true;
    this.#unsubscribe?.();
  }

  /**
   * Atomically replaces records. `getChanges` receives the stored record (or null) of each of
   * `ids`, and returns the `[id, record]` pairs to store.
   */
  updateRecords(ids, getChanges) {
    return this.#runExclusive(async () => {
      const stored = await this.#keyValueStore.getMany(ids.map((id) => this.#getRecordKey(id)));
      const storedById = new Map(ids.map((id, index) => [id, stored[index]]));
      const changes = getChanges(stored);
      await this.#write(
        changes
          .filter(([id, record]) => record !== storedById.get(id))
          .map(([id, record]) => [this.#getRecordKey(id), record]),
      );
      return changes;
    });
  }

  /** Applies `transition` to a stored record and returns the result, or null if there is none. */
  async updateRecord(id, transition) {
    const [[, next]] = await this.updateRecords([id], ([record]) => [
      [id, record && transition(record)],
    ]);
    return next;
  }

  /**
   * Stores `draft` under `id`, or removes the draft when it is null. One form owns an id, so this
   * takes no lock, behind which the last keystrokes before a tab closes would be lost.
   */
  async writeDraft(id, draft) {
    this.#assertOpen();
    const entries = [[`${this.#prefix}draft/${id}`, draft]];
    this.#publish(entries);
    await this.#keyValueStore.writeMany(entries);
  }

  async readCheckpoint() {
    const [checkpoint] = await this.#keyValueStore.getMany([this.#checkpointKey]);
    return checkpoint;
  }

  writeCheckpoint(checkpoint) {
    return this.#runExclusive(() => this.#write([[this.#checkpointKey, checkpoint]]));
  }

  /** Runs `task` while no other tab of this account syncs. */
  runExclusiveSync(task) {
    return this.#keyValueStore.runExclusive(`${this.#prefix}sync`, task);
  }

  /** Closes the storage and removes everything, for a deleted account. */
  erase() {
    return this.#closeAndRemove(() => true);
  }

  /** Closes the storage and removes what the next sync restores. Unsent notes and drafts stay. */
  eraseSynced() {
    return this.#closeAndRemove((value) => value?.local === null);
  }

  // Closing first stops a reply in flight from storing its note again.
  #closeAndRemove(isRemoved) {
    this.close();
    const removeEntries = async () => {
      // A checkpoint without its records would hide them from every later pull.
      await this.#write([[this.#checkpointKey, null]]);
      const entries = await this.#readEntries(await this.#keyValueStore.getKeys());
      await this.#write(
        entries.filter(([, value]) => isRemoved(value)).map(([key]) => [key, null]),
      );
    };
    return this.runExclusiveSync(() =>
      this.#keyValueStore.runExclusive(this.#prefix, removeEntries),
    );
  }

  #getRecordKey(id) {
    return `${this.#prefix}record/${id}`;
  }

  #assertOpen() {
    if (this.#isClosed) throw new Error('The note storage is closed');
  }

  async #runExclusive(task) {
    this.#assertOpen();
    return this.#keyValueStore.runExclusive(this.#prefix, task);
  }

  async #readEntries(keys) {
    const ownKeys = keys.filter((key) => key.startsWith(this.#prefix));
    const values = await this.#keyValueStore.getMany(ownKeys);
    return ownKeys.map((key, index) => [key, values[index]]);
  }

  #reload(keys) {
    return this.#runExclusive(async () => this.#publish(await this.#readEntries(keys)));
  }

  async #write(entries) {
    if (entries.length === 0) return;
    await this.#keyValueStore.writeMany(entries);
    this.#publish(entries);
  }

  #publish(entries) {
    const selectChanges = (kind) => {
      const kindPrefix = `${this.#prefix}${kind}/`;
      return entries
        .filter(([key]) => key.startsWith(kindPrefix))
        .map(([key, value]) => [key.slice(kindPrefix.length), value]);
    };
    this.records = applyChanges(this.records, selectChanges('record'));
    this.drafts = applyChanges(this.drafts, selectChanges('draft'));
    if (!this.#isClosed) this.#onChange({ records: this.records, drafts: this.drafts });
  }
}
