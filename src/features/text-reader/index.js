export {default as TextReaderScreen} from './TextReaderScreen';
