import IconButton from './IconButton';
import strings from './strings';
import TextField from './TextField';

const MAX_QUERY_LENGTH = 100;

/** A TextField for a search query, with a button that clears it. */
const SearchField = props => (
  <TextField
    isLabelHidden
    icon="magnify"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    maxLength={MAX_QUERY_LENGTH}
    {...props}>
    {props.value !== '' && (
      <IconButton
        icon="close-circle"
        label={strings.clearQuery}
        onPress={() => props.onChangeText('')}
      />
    )}
  </TextField>
);

export default SearchField;
