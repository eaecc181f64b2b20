export {default as DeckDetailScreen} from './DeckDetailScreen';
export {default as DecksScreen} from './DecksScreen';
