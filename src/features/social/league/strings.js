export default {
  continue: 'Үргэлжлүүлэх',
  demotionZone: 'Буурах бүс',
  notJoined: 'Лигт нэгдээрэй',
  notJoinedHint: 'Долоо хоногийн анхны XP-гээ аваад өрсөлдөж эхлээрэй.',
  promotionZone: 'Дэвших бүс',
  startReview: 'XP цуглуулах',
  topTier: 'Хамгийн дээд лиг',
  formatDemoted: tierName => `${tierName} лиг рүү буурлаа`,
  formatPromoted: tierName => `${tierName} лигт дэвшлээ!`,
  formatPromotionCount: count => `Эхний ${count} дэвшинэ`,
  formatRemainingTime: ({days, hours, minutes}) => {
    if (days > 0) {
      return `${days} өдөр ${hours} цаг үлдлээ`;
    }
    return hours > 0
      ? `${hours} цаг ${minutes} мин үлдлээ`
      : `${Math.max(minutes, 1)} минут үлдлээ`;
  },
  formatResult: (rank, xp) =>
    `Сүүлд өрсөлдсөн долоо хоногтоо та ${xp} XP цуглуулж, ${rank}-р байрт орлоо.`,
  formatUnchanged: tierName => `${tierName} лигтээ үлдлээ`,
};
