"""Create the call parties, the call records and the queues."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "call_parties",
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("user_id", sa.Uuid, nullable=True),
        sa.Column("device_session_id", sa.Uuid, nullable=True),
        sa.Column("peer_id", sa.Uuid, nullable=True),
        sa.Column("identity", postgresql.JSONB, nullable=False),
        sa.Column("remote", postgresql.JSONB, nullable=False),
        sa.Column("logged_remote", postgresql.JSONB, nullable=False),
        sa.Column("caller_id", sa.Text, nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_reason", sa.String(32), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_established", sa.Boolean, nullable=False),
        sa.Column("channel_id", sa.Text, nullable=True),
        sa.Column("bridge_id", sa.Text, nullable=True),
        sa.Column("pending_channel_id", sa.Text, nullable=True),
        sa.Column("needs_new_leg", sa.Boolean, nullable=False),
        sa.Column("prepared_legs", postgresql.JSONB, nullable=False),
        sa.Column("visited_numbers", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("voicemail_user_id", sa.Uuid, nullable=True),
        sa.Column("has_rung_voicemail_user", sa.Boolean, nullable=False),
        sa.Column("is_remote_ringing", sa.Boolean, nullable=False),
        sa.Column("has_early_media", sa.Boolean, nullable=False),
        sa.Column("queue_id", sa.Uuid, nullable=True),
        sa.Column("queue_name", sa.Text, nullable=True),
        sa.Column("park_slot", sa.Integer, nullable=True),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voicemail_step_id", sa.Text, nullable=True),
        sa.Column("is_holding", sa.Boolean, nullable=False),
        sa.Column("consultation_id", sa.Uuid, nullable=True),
        sa.Column("is_consultation", sa.Boolean, nullable=False),
        sa.Column("is_video", sa.Boolean, nullable=False),
        sa.Column("has_used_video", sa.Boolean, nullable=False),
        sa.Column("is_camera_on", sa.Boolean, nullable=False),
        sa.Column("is_recording", sa.Boolean, nullable=False),
        sa.Column("recording_names", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("is_held_by_peer", sa.Boolean, nullable=False),
        sa.Column("is_peer_recording", sa.Boolean, nullable=False),
        sa.Column("is_peer_camera_on", sa.Boolean, nullable=False),
        sa.Column("is_peer_in_app", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_call_parties_live",
        "call_parties",
        ["user_id"],
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index("ix_call_parties_user_id_ended_at", "call_parties", ["user_id", "ended_at"])
    op.create_table(
        "call_records",
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("remote_number", sa.Text, nullable=True),
        sa.Column("remote_name", sa.Text, nullable=True),
        sa.Column("remote_user_id", sa.Uuid, nullable=True),
        sa.Column("queue_name", sa.Text, nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        sa.Column("result", sa.String(32), nullable=False),
        sa.Column("end_reason", sa.String(32), nullable=False),
        sa.Column("caller_id_used", sa.Text, nullable=True),
        sa.Column("recording_id", sa.Text, nullable=True),
        sa.Column("is_video", sa.Boolean, nullable=False),
        sa.Column("is_unseen", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_call_records_missed",
        "call_records",
        ["user_id", "started_at", "id"],
        postgresql_where=sa.text("direction = 'in' AND result = 'missed'"),
    )
    op.create_index(
        "ix_call_records_unseen", "call_records", ["user_id"], postgresql_where=sa.text("is_unseen")
    )
    op.create_index(
        "ix_call_records_user_id_started_at_id", "call_records", ["user_id", "started_at", "id"]
    )
    op.create_table(
        "queues",
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("number", sa.Text, nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("max_wait_sec", sa.Integer, nullable=False),
        sa.Column("overflow_target", sa.Text, nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("number"),
    )
    op.create_table(
        "queue_members",
        sa.Column("queue_id", sa.Uuid, nullable=False),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.ForeignKeyConstraint(["queue_id"], ["queues.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("queue_id", "user_id"),
    )
    op.create_index("ix_queue_members_user_id", "queue_members", ["user_id"])


def downgrade() -> None:
    for table_name in "queue_members", "queues", "call_records", "call_parties":
        op.drop_table(table_name)
