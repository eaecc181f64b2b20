"""Create friends, leagues and posts"""

from pathlib import Path

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

BLOCKED_WORDS_PATH = Path(__file__).parent.parent / "data" / "blocked_words.txt"


def upgrade() -> None:
    op.alter_column("users", "username", type_=sa.String(collation="C"))
    blocked_words = op.create_table(
        "blocked_words",
        sa.Column("word", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("word"),
    )
    words = BLOCKED_WORDS_PATH.read_text(encoding="utf-8").splitlines()
    op.bulk_insert(blocked_words, [{"word": word} for word in words])
    op.create_table(
        "league_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("tier", sa.Integer(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_league_groups_capacity",
        "league_groups",
        ["week_start", "tier", "member_count"],
        unique=False,
    )
    op.create_index(
        "ix_league_groups_closing", "league_groups", ["is_closed", "week_start"], unique=False
    )
    op.create_table(
        "friendships",
        sa.Column("user_a", sa.Uuid(), nullable=False),
        sa.Column("user_b", sa.Uuid(), nullable=False),
        sa.Column("status", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_a"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_b"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_a", "user_b"),
    )
    op.create_index(op.f("ix_friendships_user_b"), "friendships", ["user_b"], unique=False)
    op.create_table(
        "league_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("weekly_xp", sa.Integer(), nullable=False),
        sa.Column("xp_reached_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("final_rank", sa.Integer(), nullable=True),
        sa.Column("next_tier", sa.Integer(), nullable=True),
        sa.Column("is_result_seen", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["league_groups.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "week_start"),
    )
    op.create_index(
        op.f("ix_league_members_group_id"), "league_members", ["group_id"], unique=False
    )
    op.create_table(
        "posting_suspensions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attached_word", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("attached_result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_posts_author", "posts", ["user_id", "sequence"], unique=False)
    op.create_index("ix_posts_hidden", "posts", ["id"], unique=False, postgresql_where="hidden")
    op.create_table(
        "user_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id"),
    )
    op.create_index(
        op.f("ix_user_blocks_blocked_user_id"), "user_blocks", ["blocked_user_id"], unique=False
    )
    op.create_table(
        "post_likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id"),
    )
    op.create_index(op.f("ix_post_likes_user_id"), "post_likes", ["user_id"], unique=False)
    op.create_table(
        "post_reports",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id"),
    )
    op.create_index(op.f("ix_post_reports_user_id"), "post_reports", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_post_reports_user_id"), table_name="post_reports")
    op.drop_table("post_reports")
    op.drop_index(op.f("ix_post_likes_user_id"), table_name="post_likes")
    op.drop_table("post_likes")
    op.drop_index(op.f("ix_user_blocks_blocked_user_id"), table_name="user_blocks")
    op.drop_table("user_blocks")
    op.drop_index("ix_posts_hidden", table_name="posts", postgresql_where="hidden")
    op.drop_index("ix_posts_author", table_name="posts")
    op.drop_table("posts")
    op.drop_table("posting_suspensions")
    op.drop_index(op.f("ix_league_members_group_id"), table_name="league_members")
    op.drop_table("league_members")
    op.drop_index(op.f("ix_friendships_user_b"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_index("ix_league_groups_closing", table_name="league_groups")
    op.drop_index("ix_league_groups_capacity", table_name="league_groups")
    op.drop_table("league_groups")
    op.drop_table("blocked_words")
    op.alter_column("users", "username", type_=sa.String())
