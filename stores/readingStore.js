import { create } from 'zustand';

import { deleteReadingState, loadReadingState, saveReadingState } from '../services/readingStorage';
import { getBookmarkKey } from '../utils/bookmarks';
import { showToast } from './toastStore';

const INITIAL_STATE = {
  preferences: { viewMode: 'pdf', textScale: 1 },
  /** The last position in each document, by document id. */
  views: {},
  /** Views and bookmark changes that the server lacks, oldest first: `{key, type, ...}`. */
  pendingChanges: [],
};

export const getViewKey = (documentId) => `view:${documentId}`;

/** An account's Reader preferences, positions and unsent changes, stored on the device. */
export const useReadingStore = create((set, get) => {
  function updateAndPersist(changes) {
    set(changes);
    const { userId, isRestored, preferences, views, pendingChanges } = get();
    if (!isRestored) return;
    saveReadingState(userId, { preferences, views, pendingChanges }).catch(() =>
      showToast('Could not save your place and bookmarks on this device'),
    );
  }

  /** A change replaces the unsent one with the same key. */
  const queueChange = (change) => [
    ...get().pendingChanges.filter(({ key }) => key !== change.key),
    change,
  ];

  return {
    ...INITIAL_STATE,
    userId: null,
    isRestored: false,

    async openAccount(userId) {
      set({ ...INITIAL_STATE, userId, isRestored: false });
      const storedState = await loadReadingState(userId).catch(() => null);
      if (get().userId === userId) set({ ...storedState, isRestored: true });
    },

    closeAccount: () => set({ ...INITIAL_STATE, userId: null, isRestored: false }),

    async eraseAccount(userId) {
      if (get().userId === userId) get().closeAccount();
      await deleteReadingState(userId);
    },

    setPreferences: (changes) =>
      updateAndPersist({ preferences: { ...get().preferences, ...changes } }),

    recordView(view) {
      updateAndPersist({
        views: { ...get().views, [view.documentId]: view },
        pendingChanges: queueChange({ key: getViewKey(view.documentId), type: 'view', view }),
      });
    },

    /** @param {'addBookmark' | 'removeBookmark'} type */
    changeBookmark(type, bookmark) {
      updateAndPersist({
        pendingChanges: queueChange({ key: getBookmarkKey(bookmark), type, bookmark }),
      });
    },

    dequeueChange(change) {
      updateAndPersist({
        pendingChanges: get().pendingChanges.filter((entry) => entry !== change),
      });
    },
  };
});
