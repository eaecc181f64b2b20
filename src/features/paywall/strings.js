const STORE_NAMES = {app_store: 'App Store', google_play: 'Google Play'};

export default {
  activated: 'Премиум эрх тань нээгдлээ',
  activeTitle: 'Премиум эрх идэвхтэй',
  benefits: {
    games: {
      title: 'Хязгааргүй тоглоом',
      description: 'Өдөрт хэдэн ч удаа тоглоно',
    },
    reels: {title: 'Бүх рийл', description: 'Зөвлөгөө, соёл, дүрэм'},
    explain: {
      title: 'AI тайлбар',
      description: 'Цээжлэх арга, нэмэлт жишээ',
    },
  },
  buy: 'Худалдан авах',
  expiryLabels: {
    active: 'Дараагийн төлбөр',
    cancelled: 'Дуусах өдөр',
    expired: 'Дууссан өдөр',
    grace: 'Төлөх эцсийн өдөр',
  },
  graceHint:
    'Сунгалтын төлбөр төлөгдсөнгүй. Эрхээ хадгалахын тулд дэлгүүрт төлбөрийн мэдээллээ шинэчлээрэй.',
  manage: 'Сунгалтаа тохируулах',
  notices: {
    cancelled: 'Худалдан авалтыг цуцаллаа. Төлбөр гараагүй.',
    inactive: 'Идэвхтэй худалдан авалт олдсонгүй.',
    unconfirmed:
      'Сүлжээ байхгүй. Төлбөр тань төлөгдсөн тул холбогдмогц эрх нээгдэнэ.',
  },
  offers: {
    default: {
      title: 'Хязгааргүй суралцаарай',
      message: 'Бүх боломжийг нэг эрхээр.',
    },
    explain: {
      title: 'Үг бүрийг гүн ойлгоорой',
      message: 'AI тайлбар Премиум эрхэд багтана.',
    },
    games: {
      title: 'Өнөөдрийн үнэгүй тоглоом дууслаа',
      message: 'Премиум эрхээр цааш тоглоорой.',
    },
    reels: {
      title: 'Өнөөдрийн үнэгүй рийл дууслаа',
      message: 'Премиум эрхээр бүгдийг үзээрэй.',
    },
  },
  periods: {month: '1 сар', year: '1 жил'},
  plan: 'Хугацаа',
  recurrences: {month: 'сар бүр', year: 'жил бүр'},
  restore: 'Худалдан авалт сэргээх',
  status: 'Төлөв',
  statuses: {
    active: 'Автоматаар сунгана',
    cancelled: 'Сунгалтыг цуцалсан',
    expired: 'Дууссан',
    grace: 'Төлбөр хоцорсон',
  },
  title: 'Тоть Премиум',
  formatDiscount: percent => `−${percent}%`,
  formatExpired: date => `Премиум эрх тань ${date}-нд дууссан.`,
  formatRenewalTerms: store =>
    `Төлбөрийг ${STORE_NAMES[store]} бүртгэлээс тань авч, эрхийг автоматаар сунгана. Сунгуулахгүй бол хугацаа дуусахаас 24 цагийн өмнө дэлгүүрт цуцлаарай.`,
  formatValidUntil: date => `${date} хүртэл`,
};
