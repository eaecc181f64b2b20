import {useNavigation} from '@react-navigation/native';
import StateMessage from './StateMessage';
import strings from './strings';

/** Replaces the content of a screen whose record was deleted. */
const NotFoundState = ({title}) => {
  const navigation = useNavigation();
  return (
    <StateMessage
      title={title}
      action={{label: strings.back, onPress: navigation.goBack}}
    />
  );
};

export default NotFoundState;
