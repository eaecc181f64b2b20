import {listGroups} from '../../db/groups';
import {useLocalQuery} from '../../hooks/useLocalQuery';

export const useGroups = lang =>
  useLocalQuery(['groups', lang], database => listGroups(database, lang));
