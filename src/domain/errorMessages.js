export const SAVE_ERROR_MESSAGE =
  'Хадгалж чадсангүй. Утасныхаа багтаамжийг шалгаад дахин оролдоорой.';

const UNKNOWN_ERROR_MESSAGE = 'Алдаа гарлаа. Дахин оролдоорой.';

/** The text for each error `code` of the API. */
const ERROR_MESSAGES = {
  account_deleted: 'Энэ бүртгэл устгагдсан байна.',
  ai_unavailable: 'AI тайлбар одоогоор ажиллахгүй байна.',
  billing_unavailable:
    'Дэлгүүрт холбогдож чадсангүй. App Store эсвэл Google Play-д нэвтэрсэн эсэхээ шалгаарай.',
  code_expired: 'Кодын хугацаа дууссан байна. Шинэ код аваарай.',
  code_incorrect: 'Код буруу байна. Дахин шалгаарай.',
  email_refused: 'Энэ хаяг руу захиа илгээж чадсангүй. Хаягаа шалгаарай.',
  explanation_failed: 'Тайлбар бичиж чадсангүй. Дахин оролдоорой.',
  invalid_request: 'Оруулсан мэдээлэл буруу байна. Дахин шалгаарай.',
  invalid_token: 'Дахин нэвтэрнэ үү. Таны ахиц энэ утсанд хадгалагдсан.',
  offline: 'Сүлжээ байхгүй',
  premium_required: 'Премиум эрх тань дууссан байна.',
  purchase_already_owned:
    'Та энэ эрхийг авсан байна. «Худалдан авалт сэргээх»-ийг дараарай.',
  purchase_bound:
    'Энэ худалдан авалт өөр бүртгэлд холбогдсон байна. Тэр бүртгэлээрээ нэвтрээрэй.',
  purchase_failed: 'Худалдан авалт амжилтгүй боллоо. Дахин оролдоорой.',
  purchase_invalid: 'Дэлгүүр энэ худалдан авалтыг баталгаажуулсангүй.',
  purchase_pending:
    'Төлбөр хүлээгдэж байна. Баталгаажмагц Премиум эрх тань нээгдэнэ.',
  rate_limited: 'Хэт олон удаа оролдлоо. Түр хүлээгээд дахин оролдоорой.',
  request_too_large: 'Илгээх мэдээллийн хэмжээ хэт их байна.',
  storage_unavailable:
    'Мэдээллийг нээж чадсангүй. Утасныхаа багтаамжийг шалгаарай.',
  too_many_attempts: 'Кодоо олон удаа буруу орууллаа. Шинэ код аваарай.',
  username_taken: 'Энэ нэрийг өөр хүн авсан байна. Өөр нэр сонгоорой.',
};

export const getErrorMessage = error =>
  ERROR_MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
