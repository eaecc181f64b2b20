import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getLiveUrl} from '../../services/api/social';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';
import {startLiveConnection} from './liveConnection';
import {SOCIAL_QUERY_KEY} from './queries';

/** Refreshes the social queries on focus, and on each live update while the screen is focused. */
export const useLiveUpdates = () => {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({queryKey: [SOCIAL_QUERY_KEY]});
      return startLiveConnection({
        url: getLiveUrl(apiClient),
        getToken: () => useSessionStore.getState().token,
        onTopic: topic =>
          queryClient.invalidateQueries({queryKey: [SOCIAL_QUERY_KEY, topic]}),
      });
    }, [apiClient, queryClient]),
  );
};
