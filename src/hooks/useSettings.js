import {useQuery} from '@tanstack/react-query';
import {getSettings, updateSettings} from '../db/settings';
import {useAccount} from './useAccount';
import {useLocalMutation} from './useLocalMutation';
import {LOCAL_QUERY_KEY} from './useLocalQuery';

export const createSettingsQuery = database => ({
  queryKey: [LOCAL_QUERY_KEY, 'settings'],
  queryFn: () => getSettings(database),
  staleTime: Infinity,
  gcTime: Infinity,
});

/** Never undefined: AccountProvider loads the settings before it renders a screen. */
export const useSettings = () =>
  useQuery(createSettingsQuery(useAccount().database)).data;

export const useSettingsMutation = () => useLocalMutation(updateSettings);
