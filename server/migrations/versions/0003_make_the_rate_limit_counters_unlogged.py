"""Make the rate limit counters unlogged"""

from alembic import op

revision = "0003"
down_revision = "0002"
branch_labels = None


def upgrade() -> None:
    op.execute("ALTER TABLE rate_limit_counters SET UNLOGGED")
