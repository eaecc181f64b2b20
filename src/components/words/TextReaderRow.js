import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../navigation/routes';
import ListRow from '../ListRow';
import strings from '../strings';

const TextReaderRow = () => {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="text-search"
      color="yellow"
      title={strings.toolTitles.textReader}
      onPress={() => navigation.navigate(ROUTES.textReader)}
    />
  );
};

export default TextReaderRow;
