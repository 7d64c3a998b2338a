"""Create the company, its users and their credentials."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_company_tables()
    create_directory_tables()
    create_auth_tables()


def create_company_tables() -> None:
    op.create_table(
        "company",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("sms_enabled", sa.Boolean, nullable=False),
        sa.Column("recording_allowed", sa.Boolean, nullable=False),
        sa.Column("transcription_enabled", sa.Boolean, nullable=False),
        sa.Column("video_enabled", sa.Boolean, nullable=False),
        sa.Column("region_code", sa.Text, nullable=False),
        sa.Column("allowed_countries", ARRAY(sa.Text), nullable=False),
        sa.Column("first_park_slot", sa.Integer, nullable=False),
        sa.Column("last_park_slot", sa.Integer, nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.execute(
        "INSERT INTO company VALUES"
        " (1, 'Your company', false, false, false, true, 'US', '{}', 701, 720)"
    )
    op.create_table(
        "company_numbers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("number", sa.Text, nullable=False, unique=True),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("route_extension", sa.Text),
    )


def create_directory_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("username", sa.Text, nullable=False, unique=True),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("extension", sa.Text, nullable=False, unique=True),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("caller_ids", ARRAY(sa.Text), nullable=False),
        sa.Column("default_caller_id", sa.Text),
        sa.Column("desk_phone", sa.Text, unique=True),
        sa.Column("is_disabled", sa.Boolean, nullable=False),
        sa.Column("password_hash", sa.Text),
        sa.Column("set_up_at", sa.DateTime(timezone=True)),
        sa.Column("manual_status", sa.String(32), nullable=False),
        sa.Column("status_note", sa.Text),
        sa.Column("forwarding_mode", sa.String(32), nullable=False),
        sa.Column("forwarding_target", sa.Text),
        sa.Column("forwarding_ring_sec", sa.Integer, nullable=False),
    )
    op.create_table(
        "favorites",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "colleague_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )


def create_auth_tables() -> None:
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("device_name", sa.Text),
        sa.Column("refresh_generation", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "setup_tokens",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("token_hash", sa.Text, nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True)),
        sa.Column("mail_error", sa.Text),
    )
    op.create_table(
        "administrators",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("username", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("session_generation", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("administrators")
    op.drop_table("setup_tokens")
    op.drop_table("device_sessions")
    op.drop_table("favorites")
    op.drop_table("users")
    op.drop_table("company_numbers")
    op.drop_table("company")
