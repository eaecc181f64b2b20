import {DeckDetailScreen, DecksScreen} from '../features/decks';
import {DictionaryScreen} from '../features/dictionary';
import {ExamPaceScreen} from '../features/exam-pace';
import {GameScreen, GamesScreen} from '../features/games';
import {HomeScreen} from '../features/home';
import {LegalScreen} from '../features/legal';
import {LevelCheckScreen} from '../features/level-check';
import {OnboardingScreen} from '../features/onboarding';
import {PaywallScreen} from '../features/paywall';
import {ProfileScreen} from '../features/profile';
import {ReelsScreen} from '../features/reels';
import {ProgressScreen} from '../features/progress';
import {PracticeScreen, ReviewScreen} from '../features/review';
import {SignInCodeScreen, WelcomeScreen} from '../features/sign-in';
import {PostFormScreen, SocialScreen} from '../features/social';
import {TextReaderScreen} from '../features/text-reader';
import {WordDetailScreen} from '../features/word-detail';
import {WritingScreen} from '../features/writing';
import {WordFormScreen} from '../features/word-form';
import {WordImportScreen} from '../features/word-import';
import {ROUTES} from './routes';

// Components by route name. The first of each map is its initial screen.

export const SIGNED_OUT_SCREENS = {
  [ROUTES.welcome]: WelcomeScreen,
  [ROUTES.signInCode]: SignInCodeScreen,
  [ROUTES.legal]: LegalScreen,
};

export const ONBOARDING_SCREENS = {
  [ROUTES.onboarding]: OnboardingScreen,
  [ROUTES.levelCheck]: LevelCheckScreen,
};

export const TAB_SCREENS = {
  [ROUTES.home]: HomeScreen,
  [ROUTES.decks]: DecksScreen,
  [ROUTES.dictionary]: DictionaryScreen,
  [ROUTES.social]: SocialScreen,
  [ROUTES.profile]: ProfileScreen,
};

export const STACK_SCREENS = {
  [ROUTES.legal]: LegalScreen,
  [ROUTES.paywall]: PaywallScreen,
  [ROUTES.postForm]: PostFormScreen,
  [ROUTES.reels]: ReelsScreen,
  [ROUTES.review]: ReviewScreen,
  [ROUTES.practice]: PracticeScreen,
  [ROUTES.progress]: ProgressScreen,
  [ROUTES.levelCheck]: LevelCheckScreen,
  [ROUTES.examPace]: ExamPaceScreen,
  [ROUTES.textReader]: TextReaderScreen,
  [ROUTES.wordDetail]: WordDetailScreen,
  [ROUTES.games]: GamesScreen,
  [ROUTES.game]: GameScreen,
  [ROUTES.writing]: WritingScreen,
  [ROUTES.deckDetail]: DeckDetailScreen,
  [ROUTES.wordForm]: WordFormScreen,
  [ROUTES.wordImport]: WordImportScreen,
};
