export {default as WritingScreen} from './WritingScreen';
