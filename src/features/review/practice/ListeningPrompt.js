import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import IconButton from '../../../components/IconButton';
import {describePlaybackError} from '../../../components/playbackErrors';
import Text from '../../../components/Text';
import {useServices} from '../../../services/ServicesContext';
import {CARD_PADDING} from '../CardFront';
import strings from './strings';

/** Plays `item` when it appears, and again on a tap. */
const ListeningPrompt = ({item}) => {
  const {audio} = useServices();
  const {mutate: playWord, error} = useMutation({
    mutationFn: word => audio.playWord(word),
  });
  useEffect(() => playWord(item), [playWord, item]);
  const failure = error && describePlaybackError(error);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconButton
        icon={failure ? 'volume-off' : 'volume-high'}
        label={strings.listenAgain}
        color="onPrimary"
        background="primary"
        size={112}
        onPress={() => playWord(item)}
      />
      {failure && (
        <Text role="alert" variant="label" color="error" align="center">
          {failure.title}
        </Text>
      )}
      <Text variant="caption" size={14} align="center">
        {failure?.message ?? strings.listeningHint}
      </Text>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 16,
    justifyContent: 'center',
    padding: CARD_PADDING,
  },
});

export default ListeningPrompt;
