import {hasPremium} from '../domain/account';
import {useSessionStore} from '../store/sessionStore';

const selectIsPremium = ({user}) =>
  user !== null && hasPremium(user, Date.now());

/** Works offline, from the `premiumUntil` of the last sync. */
export const useIsPremium = () => useSessionStore(selectIsPremium);
