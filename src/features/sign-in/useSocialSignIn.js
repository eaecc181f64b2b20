import {useMutation, useQuery} from '@tanstack/react-query';
import {useExclusiveMutation} from '../../hooks/useExclusiveMutation';
import {
  exchangeOauthCode,
  listOauthProviders,
  startOauthSignIn,
} from '../../services/api/auth';
import {ApiError} from '../../services/api/client';
import {useServices} from '../../services/ServicesContext';
import {useSessionStore} from '../../store/sessionStore';

const PROVIDER_RETRY_DELAY_MS = 3000;

/** Resolves to the new session, or to null if the learner cancels. */
const requestSession = async ({apiClient, authBrowser}, providerId) => {
  const {authorizationUrl, verifier} = await startOauthSignIn(
    apiClient,
    providerId,
    {redirectUrl: authBrowser.redirectUrl},
  );
  const {code, error} =
    await authBrowser.requestAuthorization(authorizationUrl);
  if (error === 'oauth_cancelled') {
    return null;
  }
  if (!code) {
    throw new ApiError(error, `sign-in with ${providerId} returned no code`);
  }
  return exchangeOauthCode(apiClient, {code, verifier});
};

/** Returns the server's `providers`, and the `signIn` mutation, which takes a provider's id. */
export const useSocialSignIn = () => {
  const services = useServices();
  const startSession = useSessionStore(state => state.startSession);
  const {data} = useQuery({
    queryKey: ['oauthProviders'],
    queryFn: () => listOauthProviders(services.apiClient),
    retry: true,
    retryDelay: PROVIDER_RETRY_DELAY_MS,
  });
  const signIn = useExclusiveMutation(
    useMutation({
      mutationFn: providerId => requestSession(services, providerId),
      onSuccess: session => session && startSession(session),
    }),
  );
  return {providers: data?.providers ?? [], signIn};
};
