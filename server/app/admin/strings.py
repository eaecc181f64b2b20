"""The Mongolian text that is selected by a code. The rest is in the templates."""

from app.posts.moderation import MAX_BLOCKED_WORD_COUNT, MAX_BLOCKED_WORD_LENGTH
from app.reels.schemas import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from app.reels.video_files import MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS

MAX_VIDEO_SIZE = f"{MAX_VIDEO_BYTES // 2**20} МБ"
MAX_VIDEO_DURATION = f"{MAX_VIDEO_SECONDS // 60} минут"
VIDEO_HINT = f"MP4 (H.264), {MAX_VIDEO_SIZE}, {MAX_VIDEO_DURATION} хүртэл. Босоо видео тохиромжтой."

LANGUAGES = {"zh": "Хятад хэл", "en": "Англи хэл"}
TAGS = {"tip": "Зөвлөгөө", "culture": "Соёл", "grammar": "Дүрэм"}
STATUSES = {"draft": "Ноорог", "scheduled": "Товлосон", "published": "Нийтэлсэн"}
STATUS_ACTIONS = {"draft": "Ноорог", "scheduled": "Цаг товлох", "published": "Нийтлэх"}

POST_REPORT_REASONS = {
    "spam": "Спам, зар сурталчилгаа",
    "harassment": "Доромжлол, дарамт",
    "inappropriate": "Зохисгүй агуулга",
    "other": "Бусад",
}
ENTRY_REPORT_REASONS = {
    "meaning": "Утга буруу",
    "reading": "Галиг буруу",
    "example": "Жишээ алдаатай",
    "audio": "Дуудлага буруу",
    "other": "Бусад",
}

NOTICES = {
    "draft": "Рийлийг ноорог болгон хадгаллаа. Суралцагчдад харагдахгүй.",
    "scheduled": "Рийл товлосон цагтаа нийтлэгдэнэ.",
    "published": "Рийлийг нийтэллээ.",
    "reel_deleted": "Рийлийг устгалаа.",
    "post_restored": "Нийтлэлийг сэргээж, гомдлуудыг арилгалаа.",
    "post_removed": "Нийтлэлийг устгалаа.",
    "author_suspended": "Хэрэглэгчийн нийтлэх эрхийг хаалаа.",
    "author_unsuspended": "Хэрэглэгчийн нийтлэх эрхийг нээлээ.",
    "words_saved": "Жагсаалтыг хадгаллаа.",
    "report_resolved": "Шийдвэрлэсэн гэж тэмдэглэлээ.",
}

UNKNOWN_ERROR = "Алдаа гарлаа. Дахин оролдоорой."
ERRORS = {
    "code_expired": "Кодын хугацаа дууссан байна. Шинэ код аваарай.",
    "code_incorrect": "Код буруу байна. Дахин шалгаарай.",
    "email_refused": "Энэ хаяг руу захиа илгээж чадсангүй. Хаягаа шалгаарай.",
    "empty_reel": "Агуулга бичих эсвэл видео оруулаарай.",
    "invalid_blocked_word": (
        f"Мөр бүрд {MAX_BLOCKED_WORD_LENGTH} хүртэлх тэмдэгттэй нэг үг эсвэл хэллэг бичээрэй."
    ),
    "invalid_body": f"Агуулга {MAX_BODY_LENGTH} тэмдэгтээс хэтрэхгүй байх ёстой.",
    "invalid_code": "6 оронтой кодоо оруулаарай.",
    "invalid_csrf_token": "Хуудасны хугацаа дууссан байна. Дахин ачаалаад оролдоорой.",
    "invalid_email": "И-мэйл хаягаа зөв бичээрэй.",
    "invalid_lang": "Хэлээ сонгоорой.",
    "invalid_request": "Оруулсан мэдээлэл буруу байна. Дахин шалгаарай.",
    "invalid_scheduled_at": "Ирээдүйн огноо, цаг сонгоорой.",
    "invalid_tag": "Төрлөө сонгоорой.",
    "invalid_title": f"{MAX_TITLE_LENGTH} хүртэлх тэмдэгттэй гарчиг бичээрэй.",
    "mail_unavailable": "Захиа илгээж чадсангүй. Түр хүлээгээд дахин оролдоорой.",
    "not_editor": "Энэ хаяг редакторын эрхгүй байна.",
    "not_found": "Ийм хуудас алга.",
    "rate_limited": "Хэт олон удаа оролдлоо. Түр хүлээгээд дахин оролдоорой.",
    "reel_not_found": "Энэ рийл устгагдсан байна.",
    "too_many_attempts": "Кодоо олон удаа буруу орууллаа. Шинэ код аваарай.",
    "too_many_blocked_words": f"Жагсаалт {MAX_BLOCKED_WORD_COUNT} үгээс хэтрэхгүй байх ёстой.",
    "video_discarded": "Алдаагаа засаад видеогоо дахин сонгоорой.",
    "video_too_large": f"Видеоны хэмжээ {MAX_VIDEO_SIZE}-аас хэтэрсэн байна.",
    "video_too_long": f"Видео {MAX_VIDEO_DURATION}аас урт байна.",
    "video_truncated": "Видео файл дутуу байна. Бүтэн файлыг нь сонгоорой.",
    "video_unsupported": "H.264 дүрс, AAC дуутай MP4 файл сонгоорой.",
}
