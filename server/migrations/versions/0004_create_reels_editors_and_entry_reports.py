"""Create reels, editors and entry reports"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "reels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("video_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("tag", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lang", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("published_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("likes", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "editor_roles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "editor_sessions",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_hash"),
    )
    op.create_index(
        op.f("ix_editor_sessions_user_id"), "editor_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "entry_reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("entry_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("comment", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("resolved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_entry_reports_open",
        "entry_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL AND NOT deleted"),
    )
    op.create_index(
        "ix_entry_reports_sequence", "entry_reports", ["user_id", "sequence"], unique=False
    )
    op.create_table(
        "reel_likes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reel_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["reel_id"], ["reels.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "reel_id"),
    )
    op.create_index(op.f("ix_reel_likes_reel_id"), "reel_likes", ["reel_id"], unique=False)
    op.create_table(
        "reel_views",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reel_id", sa.Uuid(), nullable=False),
        sa.Column("viewed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["reel_id"], ["reels.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "reel_id"),
    )
    op.create_index("ix_reel_views_date", "reel_views", ["user_id", "local_date"], unique=False)
    op.create_index(op.f("ix_reel_views_reel_id"), "reel_views", ["reel_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reel_views_reel_id"), table_name="reel_views")
    op.drop_index("ix_reel_views_date", table_name="reel_views")
    op.drop_table("reel_views")
    op.drop_index(op.f("ix_reel_likes_reel_id"), table_name="reel_likes")
    op.drop_table("reel_likes")
    op.drop_index("ix_entry_reports_sequence", table_name="entry_reports")
    op.drop_index(
        "ix_entry_reports_open",
        table_name="entry_reports",
        postgresql_where=sa.text("resolved_at IS NULL AND NOT deleted"),
    )
    op.drop_table("entry_reports")
    op.drop_index(op.f("ix_editor_sessions_user_id"), table_name="editor_sessions")
    op.drop_table("editor_sessions")
    op.drop_table("editor_roles")
    op.drop_table("reels")
