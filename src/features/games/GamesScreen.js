import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {ACTIVITY_CARD_HEIGHT} from '../../components/ActivityCard';
import Banner from '../../components/Banner';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import LanguageToggle from '../../components/words/LanguageToggle';
import {countFreeGamesLeft, getBestScores} from '../../db/gameResults';
import {getGroup} from '../../db/groups';
import {listGames} from '../../domain/games/availability';
import {useIsPremium} from '../../hooks/useIsPremium';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useSettings} from '../../hooks/useSettings';
import {ROUTES} from '../../navigation/routes';
import FreeGamesBadge from './hub/FreeGamesBadge';
import GameCard from './hub/GameCard';
import strings from './strings';
import {useOpenGame} from './useOpenGame';

const getHubSummary = async (database, groupId, selectedLang) => {
  const group = groupId && (await getGroup(database, groupId));
  const lang = group?.lang ?? selectedLang;
  return {
    group,
    lang,
    bestScores: await getBestScores(database, lang),
    freeGameCount: await countFreeGamesLeft(database, Date.now()),
  };
};

const GamesScreen = ({navigation, route}) => {
  const groupId = route.params?.groupId;
  const {targets} = useSettings();
  const isPremium = useIsPremium();
  const [selectedLang, setSelectedLang] = useState(targets[0]);
  const summaryQuery = useLocalQuery(
    ['gamesHub', groupId, selectedLang],
    database => getHubSummary(database, groupId, selectedLang),
    {placeholderData: keepPreviousData},
  );
  const openGame = useOpenGame(game =>
    navigation.navigate(ROUTES.game, {
      game,
      lang: summaryQuery.data.lang,
      groupId,
    }),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={strings.title} onBack={navigation.goBack}>
          {summaryQuery.data && (
            <FreeGamesBadge
              count={summaryQuery.data.freeGameCount}
              isPremium={isPremium}
            />
          )}
        </ScreenHeader>
      }>
      {!groupId && targets.length > 1 && (
        <LanguageToggle value={selectedLang} onChange={setSelectedLang} />
      )}
      <QueryView
        query={summaryQuery}
        skeletonHeights={listGames(selectedLang).map(
          () => ACTIVITY_CARD_HEIGHT,
        )}>
        {({group, lang, bestScores, freeGameCount}) => (
          <>
            {group && (
              <Banner
                icon="folder-outline"
                message={strings.formatGroup(group.name)}
              />
            )}
            {!isPremium && freeGameCount === 0 && (
              <ListCard>
                <ListRow
                  icon="crown"
                  color="yellow"
                  title={strings.limitTitle}
                  description={strings.limitMessage}
                  onPress={() =>
                    navigation.navigate(ROUTES.paywall, {reason: 'games'})
                  }
                />
              </ListCard>
            )}
            {listGames(lang).map(game => (
              <GameCard
                key={game}
                game={game}
                bestScore={bestScores[game]}
                onPress={() => openGame(game)}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default GamesScreen;
