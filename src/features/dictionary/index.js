export {default as DictionaryScreen} from './DictionaryScreen';
