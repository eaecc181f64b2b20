export {default as RestoreGate} from './RestoreGate';
