import {getExamPace} from '../db/examPace';
import {useLocalQuery} from './useLocalQuery';

export const useExamPace = lang =>
  useLocalQuery(['examPace', lang], database =>
    getExamPace(database, {lang, now: Date.now()}),
  );
