export {default as CrashScreen} from './CrashScreen';
