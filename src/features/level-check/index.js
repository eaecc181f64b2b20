export {default as LevelCheckScreen} from './LevelCheckScreen';
