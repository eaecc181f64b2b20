export const SAVE_ERROR_MESSAGE =
  'Хадгалж чадсангүй. Утасныхаа багтаамжийг шалгаад дахин оролдоорой.';

const UNKNOWN_ERROR_MESSAGE = 'Алдаа гарлаа. Дахин оролдоорой.';

/** The text for each error `code` of the API. */
const ERROR_MESSAGES = {
  account_deleted: 'Энэ бүртгэл устгагдсан байна.',
  code_expired: 'Кодын хугацаа дууссан байна. Шинэ код аваарай.',
  code_incorrect: 'Код буруу байна. Дахин шалгаарай.',
  email_refused: 'Энэ хаяг руу захиа илгээж чадсангүй. Хаягаа шалгаарай.',
  invalid_request: 'Оруулсан мэдээлэл буруу байна. Дахин шалгаарай.',
  invalid_token: 'Дахин нэвтэрнэ үү. Таны ахиц энэ утсанд хадгалагдсан.',
  offline: 'Сүлжээ байхгүй',
  rate_limited: 'Хэт олон удаа оролдлоо. Түр хүлээгээд дахин оролдоорой.',
  request_too_large: 'Илгээх мэдээллийн хэмжээ хэт их байна.',
  storage_unavailable:
    'Мэдээллийг нээж чадсангүй. Утасныхаа багтаамжийг шалгаарай.',
  too_many_attempts: 'Кодоо олон удаа буруу орууллаа. Шинэ код аваарай.',
  username_taken: 'Энэ нэрийг өөр хүн авсан байна. Өөр нэр сонгоорой.',
};

export const getErrorMessage = error =>
  ERROR_MESSAGES[error.code] ?? UNKNOWN_ERROR_MESSAGE;
