import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {countFreeGamesLeft} from '../../db/gameResults';
import {useAccount} from '../../hooks/useAccount';
import {useIsPremium} from '../../hooks/useIsPremium';
import {ROUTES} from '../../navigation/routes';
import {showErrorToast} from '../../store/uiStore';

/** Wraps `startGame`, so that a call opens the Paywall instead when no free game is left. */
export const useOpenGame = startGame => {
  const navigation = useNavigation();
  const {database} = useAccount();
  const isPremium = useIsPremium();
  return useMutation({
    mutationFn: async () =>
      isPremium || (await countFreeGamesLeft(database, Date.now())) > 0,
    onSuccess: (isAllowed, game) =>
      isAllowed
        ? startGame(game)
        : navigation.navigate(ROUTES.paywall, {reason: 'games'}),
    onError: showErrorToast,
  }).mutate;
};
