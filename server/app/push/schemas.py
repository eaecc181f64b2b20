from typing import Annotated, Literal

from pydantic import StringConstraints

from app.schemas import ApiModel


class PushTokenUpdate(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=2048)]
    platform: Literal["android", "ios"]
