import {isValidUsername} from '../../domain/account';
import FormField from '../FormField';
import strings from './strings';

const RULES = {
  validate: username => isValidUsername(username) || strings.usernameInvalid,
};

const UsernameField = props => (
  <FormField
    name="username"
    rules={RULES}
    label={strings.username}
    hint={strings.usernameHint}
    icon="at"
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="done"
    {...props}
  />
);

export default UsernameField;
