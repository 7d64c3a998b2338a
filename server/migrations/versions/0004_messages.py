"""Create the conversations, their members and their messages."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("thread_key", sa.Text, unique=True),
        sa.Column("group_name", sa.Text),
        sa.Column("company_number", sa.Text),
        sa.Column("external_number", sa.Text),
        sa.Column("last_sequence", sa.Integer, nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "conversation_members",
        sa.Column(
            "conversation_id",
            sa.Uuid,
            sa.ForeignKey("conversations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("first_visible_sequence", sa.Integer, nullable=False),
        sa.Column("last_read_sequence", sa.Integer, nullable=False),
        sa.Column("unread_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "conversation_id",
            sa.Uuid,
            sa.ForeignKey("conversations.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("sequence", sa.Integer, nullable=False),
        sa.Column("sender_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("sender_name", sa.Text),
        sa.Column("client_message_id", sa.Text),
        sa.Column("gateway_message_id", sa.Text, unique=True),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("attachment_key", sa.Text, sa.ForeignKey("files.key"), unique=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivery_status", sa.String(32), nullable=False),
        sa.Column("delivery_attempt", sa.Integer, nullable=False),
        sa.UniqueConstraint("conversation_id", "sequence"),
        sa.UniqueConstraint("sender_id", "client_message_id", "conversation_id"),
        sa.Index(
            "ix_messages_pending", "id", postgresql_where=sa.text("delivery_status = 'pending'")
        ),
    )


def downgrade() -> None:
    op.drop_table("messages")
    op.drop_table("conversation_members")
    op.drop_table("conversations")
