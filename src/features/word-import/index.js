export {default as WordImportScreen} from './WordImportScreen';
