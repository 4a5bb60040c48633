"""Create the notification settings of users."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_daily_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("notification_settings_user_id_fkey")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("notification_settings_pkey")),
    )
    op.execute("GRANT SELECT ON notification_settings TO liwan_app")
