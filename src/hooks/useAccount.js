import {createContext, useContext} from 'react';

export const AccountContext = createContext(null);

/** Returns `{database, requestSync}` for the signed-in account. */
export const useAccount = () => useContext(AccountContext);
