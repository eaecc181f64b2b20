import {useNavigation} from '@react-navigation/native';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import Text from '../../../components/Text';
import WordRow from '../../../components/WordRow';
import {ROUTES} from '../../../navigation/routes';
import strings from '../strings';

const MissedWords = ({items}) => {
  const navigation = useNavigation();
  return (
    <>
      <Text role="heading" variant="heading">
        {strings.missedWords}
      </Text>
      <ListCard>
        {items.map(item => (
          <WordRow
            key={item.id}
            item={item}
            onPress={() =>
              navigation.navigate(ROUTES.wordDetail, {cardId: item.id})
            }>
            <Icon name="chevron-right" color="muted" />
          </WordRow>
        ))}
      </ListCard>
    </>
  );
};

export default MissedWords;
