"""Create first reviews"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "first_reviews",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=True),
        sa.Column("was_orphan", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "card_id"),
    )
    op.execute(
        """
        INSERT INTO first_reviews (user_id, card_id, local_date, was_orphan)
        SELECT user_id, card_id, min(local_date),
          NOT EXISTS (SELECT FROM dict_entries WHERE id = logs.card_id)
          AND NOT EXISTS (SELECT FROM words WHERE user_id = logs.user_id AND id = logs.card_id)
        FROM review_logs AS logs WHERE NOT deleted GROUP BY user_id, card_id
        """
    )
    op.create_index("ix_first_reviews_date", "first_reviews", ["user_id", "local_date"])
    op.create_index(
        "ix_first_reviews_orphans",
        "first_reviews",
        ["user_id"],
        postgresql_where=sa.text("was_orphan"),
    )
