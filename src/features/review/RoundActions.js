import Button from '../../components/Button';
import Text from '../../components/Text';
import {getSettings} from '../../db/settings';
import {countDueCards} from '../../db/studyQueue';
import {ROUND_SIZE} from '../../domain/reviewSession';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import strings from './strings';

/** The buttons after a round of a backlog: the next round, while cards of `deck` are due. */
const RoundActions = ({deck, onNextRound, onFinish}) => {
  const {data: dueCount, isPending} = useLocalQuery(
    ['dueCount', deck],
    async database =>
      countDueCards(database, {
        settings: await getSettings(database),
        deck,
        now: Date.now(),
      }),
    {gcTime: 0},
  );
  if (!dueCount) {
    return (
      <Button label={strings.finish} isLoading={isPending} onPress={onFinish} />
    );
  }
  return (
    <>
      <Text variant="caption" size={14} align="center">
        {strings.formatRemainingCards(dueCount)}
      </Text>
      <Button
        label={strings.formatNextRound(Math.min(ROUND_SIZE, dueCount))}
        onPress={onNextRound}
      />
      <Button variant="text" label={strings.finish} onPress={onFinish} />
    </>
  );
};

export default RoundActions;
