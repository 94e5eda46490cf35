from datetime import datetime

from sqlalchemy import Computed, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from byway.common.orm import Base, CreationTime, PrimaryKey
from byway.users.nicknames import SEARCH_KEY_SQL


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "nickname_search_key"),
        Index(
            "ix_users_nickname_search_key_trigram",
            "nickname_search_key",
            postgresql_using="gin",
            postgresql_ops={"nickname_search_key": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    # Null once deletion is requested, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    # Null until Profile Setup is complete.
    nickname: Mapped[str | None]
    # The case-folded nickname.
    nickname_key: Mapped[str | None] = mapped_column(Text(collation="C"), unique=True)
    # `nickname_key` without accents. The C collation lets its index serve prefix searches.
    nickname_search_key: Mapped[str | None] = mapped_column(
        Text(collation="C"), Computed(SEARCH_KEY_SQL, persisted=True)
    )
    bike_model: Mapped[str | None]
    photo_url: Mapped[str | None]
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]
