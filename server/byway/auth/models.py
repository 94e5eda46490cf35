from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column, relationship

from byway.common.orm import Base, CreationTime, PrimaryKey, UserReference
from byway.users.models import User


class SignInCode(Base):
    """The latest code of an address. A new code replaces the previous one."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
