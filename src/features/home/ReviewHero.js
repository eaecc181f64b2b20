import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Hero from '../../components/Hero';
import Text from '../../components/Text';
import {ROUTES} from '../../navigation/routes';
import strings from './strings';

const CardCount = ({count, label}) => (
  <View accessible aria-label={`${count} ${label}`}>
    <Text
      variant="title"
      size={42}
      color="onAccent"
      maxFontSizeMultiplier={1.1}
      style={styles.count}>
      {count}
    </Text>
    <Text size={15} color="onAccent">
      {label}
    </Text>
  </View>
);

const ReviewHero = ({dueCount, newCount}) => {
  const navigation = useNavigation();
  return (
    <Hero
      title={strings.reviewTitle}
      actions={
        <Button
          variant="onBrand"
          icon="play"
          label={strings.startReview}
          onPress={() => navigation.navigate(ROUTES.review)}
        />
      }>
      <View style={styles.counts}>
        <CardCount count={dueCount} label={strings.dueCards} />
        <CardCount count={newCount} label={strings.newCards} />
      </View>
    </Hero>
  );
};

const styles = StyleSheet.create({
  counts: {columnGap: 24, flexDirection: 'row', flexWrap: 'wrap'},
  count: {marginBottom: -4},
});

export default ReviewHero;
