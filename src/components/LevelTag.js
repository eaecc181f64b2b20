import {formatLevel, getEntryLevel} from '../domain/levels';
import {useSettings} from '../hooks/useSettings';
import strings from './strings';
import Tag from './Tag';

/** Shows nothing for an entry outside the selected HSK syllabus. */
const LevelTag = ({item}) => {
  const level = getEntryLevel(item, useSettings());
  if (item.isOwnWord) {
    return <Tag label={strings.ownWord} />;
  }
  return level ? <Tag label={formatLevel(item.lang, level)} /> : null;
};

export default LevelTag;
