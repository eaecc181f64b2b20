import {useIsFocused, useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ProgressHeader from '../../../components/ProgressHeader';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {useBackButton} from '../../../hooks/useBackButton';
import {useIsCompact} from '../../../hooks/useIsCompact';
import strings from '../strings';
import PauseOverlay from './PauseOverlay';
import ScoreBar from './ScoreBar';

/** The frame of every game: progress, score, title, first-time hint, pausing and quitting. */
const GameLayout = ({
  session,
  count,
  totalCount,
  title,
  status,
  children,
  ...screenProps
}) => {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const {round, state, dispatch, isPaused, pauseGame, playbackError} = session;
  const hasAnswers = state.total > 0;
  const quitGame = () =>
    hasAnswers ? dispatch({type: 'quit'}) : navigation.goBack();
  // The pause overlay is also the confirmation before a started game ends.
  const requestQuit = hasAnswers && !isPaused ? pauseGame : quitGame;
  useBackButton(useIsFocused(), requestQuit);

  const header = (
    <>
      <ProgressHeader
        count={count}
        totalCount={totalCount}
        onClose={requestQuit}>
        <Text variant="label" color="muted">{`${count} / ${totalCount}`}</Text>
        {playbackError && (
          <IconButton
            icon="volume-off"
            label={strings.soundUnavailable}
            onPress={pauseGame}
            style={styles.headerButton}
          />
        )}
        <IconButton
          icon="pause"
          label={strings.pause}
          onPress={pauseGame}
          style={styles.headerButton}
        />
      </ProgressHeader>
      <ScoreBar state={state} bestScore={round.previousBestScore}>
        {status}
      </ScoreBar>
    </>
  );
  return (
    <>
      <View aria-hidden={isPaused} style={styles.fill}>
        <Screen
          header={header}
          contentStyle={isCompact && styles.compactContent}
          {...screenProps}>
          <View>
            {title && (
              <Text role="heading" variant="title" size={isCompact ? 19 : 24}>
                {title}
              </Text>
            )}
            {round.previousBestScore === null && (
              <View style={styles.hint}>
                <Icon name="lightbulb-on-outline" color="primary" size={16} />
                <Text variant="caption" style={styles.fill}>
                  {strings.hints[state.game]}
                </Text>
              </View>
            )}
          </View>
          {children}
        </Screen>
      </View>
      {isPaused && <PauseOverlay session={session} onQuit={quitGame} />}
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  headerButton: {marginRight: -12},
  compactContent: {gap: 8},
  hint: {alignItems: 'center', flexDirection: 'row', gap: 4},
});

export default GameLayout;
