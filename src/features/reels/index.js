export {default as ReelsScreen} from './ReelsScreen';
