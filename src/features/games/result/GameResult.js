import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import StreakCard from '../../../components/StreakCard';
import {useShareView} from '../../../hooks/useShareView';
import {ROUTES} from '../../../navigation/routes';
import strings from '../strings';
import MissedWords from './MissedWords';
import ResultSummary from './ResultSummary';
import ShareSheet from './ShareSheet';

const GameResult = ({session, onPlayAgain}) => {
  const navigation = useNavigation();
  const {viewRef, shareView} = useShareView();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {state, round, hasSaveFailed, saveResult} = session;
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            icon="replay"
            label={strings.playAgain}
            onPress={onPlayAgain}
          />
          <View style={styles.secondaryActions}>
            <Button
              variant="text"
              icon="share-variant"
              label={strings.share}
              onPress={() => setIsSheetOpen(true)}
              style={styles.secondaryAction}
            />
            <Button
              variant="text"
              label={strings.finish}
              onPress={navigation.goBack}
              style={styles.secondaryAction}
            />
          </View>
        </>
      }>
      {hasSaveFailed && (
        <Banner
          isError
          icon="alert-circle-outline"
          message={strings.saveFailed}>
          <IconButton
            icon="refresh"
            label={strings.saveAgain}
            color="error"
            onPress={saveResult}
          />
        </Banner>
      )}
      <ResultSummary ref={viewRef} session={session} />
      {state.missedItems.length > 0 && (
        <MissedWords items={state.missedItems} />
      )}
      <StreakCard />
      {isSheetOpen && (
        <ShareSheet
          onPost={() =>
            navigation.navigate(ROUTES.postForm, {gameResultId: round.resultId})
          }
          onSharePicture={shareView}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  secondaryActions: {flexDirection: 'row', flexWrap: 'wrap'},
  secondaryAction: {flexGrow: 1},
});

export default GameResult;
