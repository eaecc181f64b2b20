export default {
  confusedWords: 'Андуурч болох үгс',
  disclaimer: 'Энэ тайлбарыг хиймэл оюун бичсэн тул алдаатай байж болно.',
  examples: 'Нэмэлт жишээ',
  explain: 'Тайлбар авах',
  generating: 'Тайлбар бичиж байна. Хэсэг хүлээгээрэй.',
  memoryAid: 'Цээжлэх арга',
  openPaywall: 'Премиум эрх авах',
  premiumExpired: 'Премиум эрх тань дууссан байна',
  usage: 'Хэрэглээ',
  formatTitle: headword => `Тайлбар: ${headword}`,
};
