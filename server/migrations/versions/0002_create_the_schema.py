"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "place_terms",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("is_locality", sa.Boolean(), nullable=False),
        sa.Column("weight", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_terms")),
    )
    op.create_index(
        op.f("ix_place_terms_is_locality_term"),
        "place_terms",
        ["is_locality", "term"],
        unique=False,
        postgresql_include=["place_id", "weight", "lat", "lon"],
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "city",
                "town",
                "village",
                "hamlet",
                "district",
                "pass",
                "viewpoint",
                "attraction",
                "station",
                "rest_area",
                "fuel",
                "cafe",
                "restaurant",
                "lodging",
                name="placekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("locality", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_lat_lon"), "places", ["lat", "lon"], unique=False)
    op.create_table(
        "road_data",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("osm_file_sha256", sa.Text(), nullable=False),
        sa.Column("min_lat", sa.Double(), nullable=False),
        sa.Column("min_lon", sa.Double(), nullable=False),
        sa.Column("max_lat", sa.Double(), nullable=False),
        sa.Column("max_lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_road_data")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "stamp_tours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stamp_tours")),
    )
    op.create_index(op.f("ix_stamp_tours_created_at"), "stamp_tours", ["created_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("nickname_key", sa.Text(collation="C"), nullable=True),
        sa.Column("bike_model", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("nickname_key", name=op.f("uq_users_nickname_key")),
    )
    op.create_index(
        "ix_users_nickname_key_trigram",
        "users",
        ["nickname_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"nickname_key": "gin_trgm_ops"},
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "sort_time",
            sa.DateTime(timezone=True),
            sa.Computed("coalesce(started_at, created_at)", persisted=True),
            nullable=False,
        ),
        sa.Column("distance_m", sa.BigInteger(), nullable=False),
        sa.Column("duration_s", sa.BigInteger(), nullable=True),
        sa.Column("moving_time_s", sa.BigInteger(), nullable=True),
        sa.Column("elevation_gain_m", sa.BigInteger(), nullable=True),
        sa.Column("thumbnail_polylines", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("shared_thumbnail_polylines", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("post_reference_count", sa.Integer(), nullable=False),
        sa.Column(
            "score",
            sa.Integer(),
            sa.Computed("use_count + post_reference_count", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_courses_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
    )
    op.create_index(
        op.f("ix_courses_owner_id_sort_time_id"),
        "courses",
        ["owner_id", "sort_time", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_courses_score_created_at"),
        "courses",
        ["score", "created_at"],
        unique=False,
        postgresql_where=sa.text("is_public"),
    )
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="friendshipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["users.id"],
            name=op.f("fk_friendships_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id"), "friendships", ["addressee_id"], unique=False
    )
    op.create_index(
        op.f("ix_friendships_requester_id"), "friendships", ["requester_id"], unique=False
    )
    op.create_index(
        "ix_friendships_unordered_pair",
        "friendships",
        [
            sa.literal_column("LEAST(requester_id, addressee_id)"),
            sa.literal_column("GREATEST(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "friend_request",
                "friend_accepted",
                "join_request",
                "join_approved",
                "invitation",
                "chat",
                "tour_started",
                "tour_cancelled",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_type_target_id"),
        "notifications",
        ["user_id", "type", "target_id"],
        unique=True,
        postgresql_where=sa.text("type <> 'join_request'"),
    )
    op.create_table(
        "photos",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_expires_at"),
        "photos",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "stamp_spots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stamp_tour_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["stamp_tour_id"],
            ["stamp_tours.id"],
            name=op.f("fk_stamp_spots_stamp_tour_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stamp_spots")),
        sa.UniqueConstraint(
            "stamp_tour_id", "order", name=op.f("uq_stamp_spots_stamp_tour_id_order")
        ),
    )
    op.create_table(
        "course_tracks",
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("packed_points", sa.LargeBinary(), nullable=False),
        sa.Column("polylines", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("shared_polylines", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("elevation_profile_m", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("shared_elevation_profile_m", sa.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_course_tracks_course_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("course_id", name=op.f("pk_course_tracks")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_auth_session_id"), "push_tokens", ["auth_session_id"], unique=False
    )
    op.create_table(
        "stamp_check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["spot_id"],
            ["stamp_spots.id"],
            name=op.f("fk_stamp_check_ins_spot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stamp_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stamp_check_ins")),
        sa.UniqueConstraint("user_id", "spot_id", name=op.f("uq_stamp_check_ins_user_id_spot_id")),
    )
    op.create_index(
        op.f("ix_stamp_check_ins_spot_id"), "stamp_check_ins", ["spot_id"], unique=False
    )
    op.create_table(
        "tours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=True),
        sa.Column("source_course_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum(
                "public",
                "friends",
                "invite_only",
                name="tourvisibility",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "live",
                "finished",
                "cancelled",
                name="tourstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("route_polyline", sa.Text(), nullable=False),
        sa.Column("legs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("thumbnail_polyline", sa.Text(), nullable=False),
        sa.Column("start_name", sa.Text(), nullable=False),
        sa.Column("end_name", sa.Text(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("popularity_score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["host_id"], ["users.id"], name=op.f("fk_tours_host_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["source_course_id"],
            ["courses.id"],
            name=op.f("fk_tours_source_course_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tours")),
    )
    op.create_index(op.f("ix_tours_host_id"), "tours", ["host_id"], unique=False)
    op.create_index(
        op.f("ix_tours_popularity_score_created_at"),
        "tours",
        ["popularity_score", "created_at"],
        unique=False,
        postgresql_where=sa.text(
            "tours.visibility = 'public' AND tours.status IN ('planned', 'live')"
        ),
    )
    op.create_index(op.f("ix_tours_source_course_id"), "tours", ["source_course_id"], unique=False)
    op.create_index(
        op.f("ix_tours_status_started_at"), "tours", ["status", "started_at"], unique=False
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "need_fuel",
                "wait_for_me",
                "stopping",
                "need_help",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tours.id"], name=op.f("fk_chat_messages_tour_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "tour_id",
            "client_id",
            name=op.f("uq_chat_messages_sender_id_tour_id_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_tour_id_created_at_id"),
        "chat_messages",
        ["tour_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                name="invitationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["from_id"], ["users.id"], name=op.f("fk_invitations_from_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_id"], ["users.id"], name=op.f("fk_invitations_to_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tours.id"], name=op.f("fk_invitations_tour_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
    )
    op.create_index(op.f("ix_invitations_from_id"), "invitations", ["from_id"], unique=False)
    op.create_index(op.f("ix_invitations_to_id"), "invitations", ["to_id"], unique=False)
    op.create_index(
        op.f("ix_invitations_tour_id_to_id"), "invitations", ["tour_id", "to_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=True),
        sa.Column("course_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_posts_course_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tours.id"], name=op.f("fk_posts_tour_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_posts_course_id"), "posts", ["course_id"], unique=False)
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_posts_tour_id"), "posts", ["tour_id"], unique=False)
    op.create_table(
        "tour_members",
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("host", "rider", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "invited",
                "joined",
                "left",
                "removed",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("join_order", sa.Integer(), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tours.id"], name=op.f("fk_tour_members_tour_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tour_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("tour_id", "user_id", name=op.f("pk_tour_members")),
    )
    op.create_index(
        op.f("ix_tour_members_tour_id_status_updated_at_user_id"),
        "tour_members",
        ["tour_id", "status", "updated_at", "user_id"],
        unique=False,
    )
    op.create_index(op.f("ix_tour_members_user_id"), "tour_members", ["user_id"], unique=False)
    op.create_table(
        "waypoints",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("start", "via", "end", name="waypointkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tour_id"], ["tours.id"], name=op.f("fk_waypoints_tour_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waypoints")),
    )
    op.create_index(op.f("ix_waypoints_tour_id"), "waypoints", ["tour_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "explicit_content",
                "dangerous_riding",
                "impersonation",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["users.id"], name=op.f("fk_reports_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "rider_id",
            "post_id",
            name=op.f("uq_reports_reporter_id_rider_id_post_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_reports_post_id"), "reports", ["post_id"], unique=False)
    op.create_index(op.f("ix_reports_rider_id"), "reports", ["rider_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reports_rider_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_post_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_waypoints_tour_id"), table_name="waypoints")
    op.drop_table("waypoints")
    op.drop_index(op.f("ix_tour_members_user_id"), table_name="tour_members")
    op.drop_index(
        op.f("ix_tour_members_tour_id_status_updated_at_user_id"), table_name="tour_members"
    )
    op.drop_table("tour_members")
    op.drop_index(op.f("ix_posts_tour_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_created_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_course_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_author_id_created_at_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_invitations_tour_id_to_id"), table_name="invitations")
    op.drop_index(op.f("ix_invitations_to_id"), table_name="invitations")
    op.drop_index(op.f("ix_invitations_from_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_chat_messages_tour_id_created_at_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_tours_status_started_at"), table_name="tours")
    op.drop_index(op.f("ix_tours_source_course_id"), table_name="tours")
    op.drop_index(
        op.f("ix_tours_popularity_score_created_at"),
        table_name="tours",
        postgresql_where=sa.text(
            "tours.visibility = 'public' AND tours.status IN ('planned', 'live')"
        ),
    )
    op.drop_index(op.f("ix_tours_host_id"), table_name="tours")
    op.drop_table("tours")
    op.drop_index(op.f("ix_stamp_check_ins_spot_id"), table_name="stamp_check_ins")
    op.drop_table("stamp_check_ins")
    op.drop_index(op.f("ix_push_tokens_auth_session_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_table("course_tracks")
    op.drop_table("stamp_spots")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_index(
        op.f("ix_photos_expires_at"),
        table_name="photos",
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.drop_table("photos")
    op.drop_index(
        op.f("ix_notifications_user_id_type_target_id"),
        table_name="notifications",
        postgresql_where=sa.text("type <> 'join_request'"),
    )
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_target_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index("ix_friendships_unordered_pair", table_name="friendships")
    op.drop_index(op.f("ix_friendships_requester_id"), table_name="friendships")
    op.drop_index(op.f("ix_friendships_addressee_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_index(
        op.f("ix_courses_score_created_at"),
        table_name="courses",
        postgresql_where=sa.text("is_public"),
    )
    op.drop_index(op.f("ix_courses_owner_id_sort_time_id"), table_name="courses")
    op.drop_table("courses")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "ix_users_nickname_key_trigram",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"nickname_key": "gin_trgm_ops"},
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_stamp_tours_created_at"), table_name="stamp_tours")
    op.drop_table("stamp_tours")
    op.drop_table("sign_in_codes")
    op.drop_table("road_data")
    op.drop_index(op.f("ix_places_lat_lon"), table_name="places")
    op.drop_table("places")
    op.drop_index(
        op.f("ix_place_terms_is_locality_term"),
        table_name="place_terms",
        postgresql_include=["place_id", "weight", "lat", "lon"],
    )
    op.drop_table("place_terms")
