const formatInterval = days => {
  if (days < 100) {
    return `${days} өдөр`;
  }
  return days < 365
    ? `${Math.round(days / 30)} сар`
    : `${Number((days / 365).toFixed(1))} жил`;
};

export default {
  gradeLabels: {again: 'Дахин', hard: 'Хэцүү', good: 'Сайн', easy: 'Амархан'},
  newCard: 'Шинэ',
  practiceCard: 'Бататгал',
  recallHint: 'Утгыг нь санаад карт дээр дараарай',
  newCardHint: 'Карт дээр дарж утгыг нь хараарай',
  showAnswer: 'Хариуг харах',
  undo: 'Сүүлийн үйлдлийг буцаах',
  cardActions: 'Картын үйлдлүүд',
  emptyTitle: 'Бүгдийг давтлаа!',
  emptyMessage: 'Одоогоор давтах үг алга.',
  learnNewCards: 'Шинэ үг сурах',
  practice: 'Дасгал хийх',
  summaryTitle: 'Сайн байна!',
  summaryComplete: 'Давталт дууслаа',
  summaryPartial: 'Ахиц тань хадгалагдлаа',
  cards: 'карт',
  accuracy: 'зөв',
  xp: 'XP',
  finish: 'Дуусгах',
  missedWordsTitle: 'Алдсан үгс',
  formatInterval,
  formatNextRound: count => `Дараагийн ${count} үг`,
  formatRemainingCards: count => `Давтах ${count} үг үлдлээ`,
  formatShowMissedWords: count => `Алдсан ${count} үгээ харах`,
};
