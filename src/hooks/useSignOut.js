import {revokeSession} from '../services/api/auth';
import {useServices} from '../services/ServicesContext';
import {useSessionStore} from '../store/sessionStore';

/** Returns a function that signs out at once. The account's local data and queue stay. */
export const useSignOut = () => {
  const {apiClient} = useServices();
  const endSession = useSessionStore(state => state.endSession);
  return () => {
    // Offline, the token is discarded without revocation and expires on the server.
    revokeSession(apiClient).catch(() => {});
    endSession();
  };
};
