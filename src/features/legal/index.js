export {default as LegalScreen} from './LegalScreen';
