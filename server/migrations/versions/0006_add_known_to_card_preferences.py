"""Add known to card preferences"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "card_preferences",
        sa.Column("known", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
