/** Route names. A comment gives the route's params. */
export const ROUTES = {
  // Signed out
  welcome: 'Welcome',
  signInCode: 'SignInCode', // {email}

  // Signed in
  onboarding: 'Onboarding',
  tabs: 'Tabs',
  review: 'Review', // {deck?: {groupId} | {lang, level} | {isOwnWords: true}, newCardCount?, isNextRound?}

  // Tabs
  home: 'Home',
  decks: 'Decks',
  dictionary: 'Dictionary',
  social: 'Social',
  profile: 'Profile',

  // Dictionary
  wordDetail: 'WordDetail', // {cardId}

  // Decks and own words
  deckDetail: 'DeckDetail', // {deck}
  wordForm: 'WordForm', // {wordId} to edit; {groupId?, lang?, headword?} to add
  wordImport: 'WordImport', // {groupId?}

  // Writing
  writing: 'Writing', // {cardId?}

  // Games
  games: 'Games', // {groupId?}
  game: 'Game', // {game, lang, groupId?}

  // Social
  reels: 'Reels',
  postForm: 'PostForm', // {cardId?, gameResultId?}

  // Premium
  paywall: 'Paywall', // {reason?: 'games' | 'reels' | 'explain'}

  // Account
  legal: 'Legal', // {document: 'terms' | 'privacy' | 'credits'}

  // Study tools
  progress: 'Progress',
  levelCheck: 'LevelCheck', // {lang?, returnRoute?}; returnRoute receives {suggestedSettings}
  examPace: 'ExamPace', // {lang?}
  practice: 'Practice', // {deck} or {cardIds}
  textReader: 'TextReader',
};
