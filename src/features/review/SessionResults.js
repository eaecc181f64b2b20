import {useState} from 'react';
import Button from '../../components/Button';
import StatTiles from '../../components/StatTiles';
import {summarizeLogs} from '../../domain/reviewSession';
import MissedWordsSheet from './MissedWordsSheet';
import strings from './strings';

/** The figures of a session, `children`, and a link to the missed words. */
const SessionResults = ({logs, hasXp = false, children}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {cardCount, accuracyPercent, xp, missedCardIds} = summarizeLogs(logs);
  const stats = [
    {icon: 'cards', color: 'cyan', value: cardCount, label: strings.cards},
    {
      icon: 'bullseye',
      color: 'green',
      value: `${accuracyPercent}%`,
      label: strings.accuracy,
    },
    hasXp && {
      icon: 'lightning-bolt',
      color: 'yellow',
      value: `+${xp}`,
      label: strings.xp,
    },
  ];
  return (
    <>
      <StatTiles stats={stats.filter(Boolean)} />
      {children}
      {missedCardIds.length > 0 && (
        <Button
          variant="text"
          label={strings.formatShowMissedWords(missedCardIds.length)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <MissedWordsSheet
          cardIds={missedCardIds}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default SessionResults;
