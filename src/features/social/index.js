export {default as PostFormScreen} from './post-form/PostFormScreen';
export {default as SocialScreen} from './SocialScreen';
