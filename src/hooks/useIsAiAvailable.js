import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQuery} from '@tanstack/react-query';
import {getAiStatus} from '../services/api/ai';
import {useServices} from '../services/ServicesContext';

const STORAGE_KEY = 'isAiAvailable';
const STALE_TIME_MS = 60 * 60 * 1000;

const loadAvailability = async () =>
  JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));

const fetchAvailability = async apiClient => {
  const {isAvailable} = await getAiStatus(apiClient);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(isAvailable));
  return isAvailable;
};

/** Whether the server has a language model. Offline, its last response applies. */
export const useIsAiAvailable = () => {
  const {apiClient} = useServices();
  const {data: storedValue} = useQuery({
    queryKey: ['aiAvailability', 'stored'],
    queryFn: loadAvailability,
  });
  const {data: currentValue} = useQuery({
    queryKey: ['aiAvailability', 'current'],
    queryFn: () => fetchAvailability(apiClient),
    staleTime: STALE_TIME_MS,
  });
  return currentValue ?? storedValue ?? false;
};
