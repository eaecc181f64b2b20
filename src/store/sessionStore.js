import {create} from 'zustand';

export const useSessionStore = create(set => ({
  isRestored: false,
  token: null,
  /** @type {import('../gen/api').components['schemas']['Account'] | null} */
  user: null,
  // The error code with which the server ended the last session, if it did.
  signOutCode: null,

  startSession: ({token, user}) => set({token, user, signOutCode: null}),
  endSession: (signOutCode = null) =>
    set({token: null, user: null, signOutCode}),
  setToken: token => set({token}),
  setUser: user => set(state => (state.user?.id === user.id ? {user} : state)),
}));
