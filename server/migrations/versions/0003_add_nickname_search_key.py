"""Add the nickname search key"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

SEARCH_KEY_SQL = (
    r"normalize(regexp_replace(normalize(nickname_key, NFD), '[\u0300-\u036f]', '', 'g'), NFC)"
)


def create_trigram_index(column_name: str) -> None:
    op.create_index(
        f"ix_users_{column_name}_trigram",
        "users",
        [column_name],
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "nickname_search_key",
            sa.Text(collation="C"),
            sa.Computed(SEARCH_KEY_SQL, persisted=True),
        ),
    )
    op.create_index("ix_users_nickname_search_key", "users", ["nickname_search_key"])
    create_trigram_index("nickname_search_key")
    op.drop_index("ix_users_nickname_key_trigram", table_name="users")


def downgrade() -> None:
    create_trigram_index("nickname_key")
    op.drop_column("users", "nickname_search_key")
