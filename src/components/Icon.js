import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useColors} from '../theme';

/** A decorative icon. `color` is the name of a colour token. */
const Icon = ({name, color = 'text', size = 24}) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    color={useColors()[color]}
    size={size}
  />
);

export default Icon;
