"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from byway.auth.errors import CodeExpiredError
from byway.auth.models import SignInCode
from byway.auth.schemas import CODE_LENGTH
from byway.ports import Email
from byway.resources import Resources
from byway.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    # The hash is keyed, because all one million unkeyed hashes can be computed in a second.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def build_code_email(email: str, code: str) -> Email:
    return Email(
        to=email,
        subject=f"{code} is your Byway code",
        body=(
            f"Your Byway sign-in code is {code}\n\n"
            f"It works once, within {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def send_code(session: AsyncSession, resources: Resources, email: str) -> None:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # Sent first: a failure keeps the previous code, and slow SMTP holds no pooled connection.
    await resources.adapters.email_sender.send(build_code_email(email, code))
    values = {
        "code_hash": hash_code(resources.settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": resources.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def redeem_code(session: AsyncSession, resources: Resources, email: str, code: str) -> bool:
    """Consume `code` and return True, or count a failed attempt and return False."""
    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= resources.get_current_time()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        raise CodeExpiredError("email has no valid code; request a new one")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(resources.settings, email, code)):
        stored_code.failed_attempt_count += 1
        return False
    await session.delete(stored_code)
    return True
