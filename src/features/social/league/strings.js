export default {
  continue: 'Үргэлжлүүлэх',
  demotionZone: 'Буурах бүс',
  notJoined: 'Энэ долоо хоногийн лигт нэгдээрэй',
  notJoinedHint: 'Анхны XP-гээ авмагц бусад суралцагчтай өрсөлдөж эхэлнэ.',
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
      ? `${hours} цаг ${minutes} минут үлдлээ`
      : `${Math.max(minutes, 1)} минут үлдлээ`;
  },
  formatResult: (rank, xp) =>
    `Сүүлд өрсөлдсөн долоо хоногтоо та ${xp} XP цуглуулж, ${rank}-р байрт орлоо.`,
  formatUnchanged: tierName => `${tierName} лигтээ үлдлээ`,
};
