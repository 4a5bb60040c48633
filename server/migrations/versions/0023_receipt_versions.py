"""Give receipts a version. The constant default rewrites no row."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column(
        "receipts", sa.Column("version", sa.Integer(), server_default=sa.text("1"), nullable=False)
    )
