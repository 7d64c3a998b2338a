"""Create the queue of setup mails."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.create_table(
        "queued_setup_mails", sa.Column("user_id", sa.Uuid, foreign_key, primary_key=True)
    )


def downgrade() -> None:
    op.drop_table("queued_setup_mails")
