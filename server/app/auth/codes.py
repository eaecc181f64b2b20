"""One-time sign-in codes sent by e-mail."""

import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.auth.models import SignInCode
from app.clock import get_current_time
from app.errors import ApiError
from app.mail import MailUnavailableError, SmtpMailer
from app.rate_limits.service import RateLimit, decrement_request_count, enforce_rate_limit

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

# Mobile carriers put many subscribers behind one IP address, so the client limits are high.
CLIENT_SEND_LIMIT = RateLimit("code_send_per_client", 300, timedelta(hours=1))
CLIENT_VERIFY_LIMIT = RateLimit("code_verify_per_client", 1000, timedelta(hours=1))
ADDRESS_SEND_LIMIT = RateLimit("code_send_per_address", 5, timedelta(minutes=15))
ADDRESS_DAILY_SEND_LIMIT = RateLimit("code_send_per_address_daily", 20, timedelta(days=1))

MAIL_SUBJECT = "Тоть: нэвтрэх код {code}"
MAIL_BODY = """Сайн байна уу!

Таны нэвтрэх код: {code}

Кодыг {minutes} минутын дотор нэг л удаа ашиглана. Бусдад бүү дамжуулаарай.
Хэрэв та код хүсээгүй бол энэ захиаг тоохгүй орхиж болно.
"""


def send_code(session: Session, mailer: SmtpMailer, email: str, client_address: str) -> None:
    """Mail a new code to `email`. It replaces an earlier one only once it is sent."""
    enforce_rate_limit(session, CLIENT_SEND_LIMIT, client_address)
    enforce_rate_limit(session, ADDRESS_SEND_LIMIT, email)
    enforce_rate_limit(session, ADDRESS_DAILY_SEND_LIMIT, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        mailer.send_message(email, MAIL_SUBJECT.format(code=code), body)
    except MailUnavailableError:
        # Retries during an outage must not lock the address out after it.
        for limit in (ADDRESS_SEND_LIMIT, ADDRESS_DAILY_SEND_LIMIT):
            decrement_request_count(session, limit, email)
        raise
    values = {
        "code_hash": pbkdf2_sha256.hash(code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.exec(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    session.commit()


def consume_code(session: Session, email: str, code: str, client_address: str) -> None:
    """Delete the code of `email` if it equals `code`; otherwise raise 400."""
    enforce_rate_limit(session, CLIENT_VERIFY_LIMIT, client_address)
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if not stored_code or stored_code.expires_at <= get_current_time():
        raise ApiError(400, "code_expired", "email has no valid code")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(400, "too_many_attempts", f"code allows {MAX_ATTEMPT_COUNT} attempts")
    if not pbkdf2_sha256.verify(code, stored_code.code_hash):
        stored_code.attempt_count += 1
        session.commit()
        raise ApiError(400, "code_incorrect", "code does not match")
    session.delete(stored_code)
    session.commit()
