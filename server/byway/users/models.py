from datetime import datetime

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, PrimaryKey


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_nickname_key_trigram",
            "nickname_key",
            postgresql_using="gin",
            postgresql_ops={"nickname_key": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    # Null once deletion is requested, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    # Null until Profile Setup is complete.
    nickname: Mapped[str | None]
    # The case-folded nickname. The C collation lets its unique index serve prefix searches.
    nickname_key: Mapped[str | None] = mapped_column(Text(collation="C"), unique=True)
    bike_model: Mapped[str | None]
    photo_url: Mapped[str | None]
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]
