import SegmentedControl from '../SegmentedControl';
import strings from './strings';

const OPTIONS = Object.entries(strings.languages).map(([value, label]) => ({
  value,
  label,
}));

const LanguageToggle = props => (
  <SegmentedControl options={OPTIONS} {...props} />
);

export default LanguageToggle;
