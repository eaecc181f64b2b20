const formatDueDate = dayCount => {
  if (dayCount <= 0) {
    return 'Өнөөдөр давтана';
  }
  return dayCount === 1
    ? 'Маргааш давтана'
    : `${dayCount} өдрийн дараа давтана`;
};

export default {
  titles: {zh: 'Хятад үг', en: 'Англи үг'},
  share: 'Хуваалцах',
  wordActions: 'Үгийн үйлдлүүд',
  practiceWriting: 'Бичиж сурах',
  createPost: 'Найзууддаа нийтлэх',
  ownMeaning: 'Миний бичсэн утга',
  editOwnMeaning: 'Утгыг нь өөрөө бичих',
  ownMeaningHint: 'Карт дээр энэ утга гарна. Хоосон орхивол толийн утга гарна.',
  notStarted: 'Хараахан сураагүй',
  known: 'Мэддэг үг тул давталтад орохгүй',
  suspended: 'Давталтад орохгүй',
  groups: 'Багтсан бүлэг',
  formatCharacterTitle: character => `${character} ханз орсон үгс`,
  formatDueDate,
  formatHistory: ({reps, lapses}) =>
    `Дараалан зөв: ${reps} · Мартсан: ${lapses}`,
  formatTraditional: form => `Уламжлалт ханз: ${form}`,
  formatVariantForms: forms => `Бусад хэлбэр: ${forms.join(', ')}`,
};
