"""Add sync revisions"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("revision", sa.Uuid(), nullable=False, server_default=sa.func.gen_random_uuid()),
    )
    op.create_table(
        "past_revisions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "revision"),
    )
    op.create_index("ix_past_revisions_expires_at", "past_revisions", ["expires_at"])
