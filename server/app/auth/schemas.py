from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from app.schemas import ApiModel
from app.users.schemas import Account

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResponse(ApiModel):
    token: str
    user: Account
