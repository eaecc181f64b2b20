// Shared by the games that ask one question at a time.

/** Returns a round of `questions`, or null if they are fewer than `minCount`. */
export const createQuestionRound = (questions, minCount) =>
  questions.length < minCount ? null : {questions, questionIndex: 0};

export const getCurrentQuestion = state => state.questions[state.questionIndex];

export const advanceQuestion = state =>
  state.questionIndex === state.questions.length - 1
    ? {...state, isFinished: true}
    : {...state, questionIndex: state.questionIndex + 1};
