import { create } from 'zustand';

import * as accountService from '../services/accountService';
import { setCredentials } from '../services/httpClient';
import { deleteQueryCache } from '../services/queryCache';
import { queueRevocation } from '../services/sessionRevocation';
import { clearSession, loadSession, saveSession, saveUser } from '../services/sessionStorage';
import { deleteExports } from '../services/sharing';
import { clearAllExchanges } from './answerStore';

export const useSessionStore = create((set, get) => {
  function startSession({ token, user }) {
    setCredentials({ token, onExpired: () => endSession({ expiredEmail: user.email }) });
    set({ token, user, expiredEmail: null });
  }

  async function endSession({ expiredEmail = null } = {}) {
    const { user } = get();
    if (!user) return;
    setCredentials(null);
    set({ token: null, user: null, expiredEmail });
    clearAllExchanges();
    await Promise.all([clearSession(), deleteQueryCache(user.id), deleteExports()]);
  }

  return {
    isRestored: false,
    token: null,
    user: null,
    expiredEmail: null,

    async restoreSession() {
      // An unreadable session only costs a new sign-in.
      const session = await loadSession().catch(() => null);
      if (session) startSession(session);
      else setCredentials(null);
      set({ isRestored: true });
    },

    async signIn({ email, code }) {
      const session = await accountService.verifyCode({ email, code });
      await saveSession(session);
      startSession(session);
    },

    async updateUser(user) {
      if (user.id !== get().user?.id) return;
      set({ user });
      await saveUser(user);
    },

    async signOut() {
      // The device signs out at once, also offline. useSessionRevocation tells the server.
      await queueRevocation(get().token).finally(endSession);
    },

    async deleteAccount() {
      await accountService.deleteAccount();
      await endSession();
    },
  };
});

/** The app opens once the user has a session and has accepted the independence notice. */
export const selectIsSignedIn = (state) => Boolean(state.user?.disclaimerAcceptedAt);
