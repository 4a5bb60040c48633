"""Store the normalized name of each user."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    normalized_name = sa.Computed("normalize_text(display_name)", persisted=True)
    op.add_column("users", sa.Column("normalized_name", sa.Text(), normalized_name, nullable=False))
    op.execute("GRANT SELECT (normalized_name) ON users TO liwan_app")
