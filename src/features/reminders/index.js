export {default as ReminderObserver} from './ReminderObserver';
