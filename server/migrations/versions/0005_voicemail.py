"""Create the voicemails and the greetings."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def create_user_column(*, index: bool = False) -> sa.Column:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, nullable=False, index=index)


def create_audio_column() -> sa.Column:
    foreign_key = sa.ForeignKey("files.key", ondelete="CASCADE")
    return sa.Column("audio_key", sa.Text, foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "pending_voicemails",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_column(),
        sa.Column("from_number", sa.Text),
        sa.Column("from_name", sa.Text),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "voicemails",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_column(),
        sa.Column("from_number", sa.Text),
        sa.Column("from_name", sa.Text),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        create_audio_column(),
        sa.Column("is_read", sa.Boolean, nullable=False),
        sa.Column("transcript", sa.Text),
        sa.Column("transcription_due_at", sa.DateTime(timezone=True), index=True),
        sa.Column("transcription_attempt_count", sa.Integer, nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), index=True),
    )
    op.create_index(
        "ix_voicemails_user_id_received_at_id", "voicemails", ["user_id", "received_at", "id"]
    )
    op.create_table(
        "greetings",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_column(index=True),
        create_audio_column(),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        "ix_greetings_active",
        "greetings",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )


def downgrade() -> None:
    op.drop_table("greetings")
    op.drop_table("voicemails")
    op.drop_table("pending_voicemails")
