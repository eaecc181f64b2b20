export {default as ExamPaceScreen} from './ExamPaceScreen';
