from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from app.schemas import ApiModel
from app.users.schemas import Account


def normalize_email(email: str) -> str:
    # A mail header decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError("email must not hold an encoded word")
    return email.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInResponse(ApiModel):
    token: str
    user: Account
