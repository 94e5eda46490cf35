from sqlalchemy import delete

from byway.auth.models import AuthSession, SignInCode
from byway.auth.sessions import SESSION_IDLE_TIMEOUT
from byway.resources import Resources


async def delete_expired_credentials(resources: Resources) -> None:
    now = resources.get_current_time()
    async with resources.database.open_transaction() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(
            delete(AuthSession).where(AuthSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
        )
