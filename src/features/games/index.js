export {default as GameScreen} from './GameScreen';
export {default as GamesScreen} from './GamesScreen';
