export {default as ProgressScreen} from './ProgressScreen';
