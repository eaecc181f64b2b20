export {default as SignInCodeScreen} from './SignInCodeScreen';
export {default as WelcomeScreen} from './WelcomeScreen';
