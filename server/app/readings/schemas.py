from app.schemas import ApiModel


class ReadingResponse(ApiModel):
    reading: str | None
