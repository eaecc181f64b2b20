export {default as WordFormScreen} from './WordFormScreen';
