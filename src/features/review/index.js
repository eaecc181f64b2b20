export {default as ReviewScreen} from './ReviewScreen';
export {default as PracticeScreen} from './practice/PracticeScreen';
