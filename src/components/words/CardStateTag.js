import Tag from '../Tag';
import strings from './strings';

const TAG_COLORS = {
  new: {background: 'yellow', color: 'onAccent'},
  learning: {background: 'cyan', color: 'onAccent'},
  review: {background: 'green', color: 'onAccent'},
  known: {background: 'successSurface', color: 'success'},
  suspended: {background: 'outline', color: 'text'},
};

const CardStateTag = ({state}) => (
  <Tag label={strings.cardStates[state]} {...TAG_COLORS[state]} />
);

export default CardStateTag;
