import {useQuery} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';

/** `hasPermission` is undefined while it loads. */
export const useNotificationPermission = () => {
  const {push} = useServices();
  const {data: hasPermission, refetch: refreshPermission} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: push.hasPermission,
  });
  const requestPermission = async () => {
    await push.requestPermission();
    await refreshPermission();
  };
  return {hasPermission, refreshPermission, requestPermission};
};
