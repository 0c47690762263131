"""Count the bytes of synced rows"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"
branch_labels = None


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("sync_bytes", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.execute(
        """
        UPDATE users SET sync_bytes = totals.size_bytes
        FROM (
            SELECT user_id, sum(300 + coalesce(octet_length(content), 0)) AS size_bytes
            FROM sync_records GROUP BY user_id
        ) AS totals
        WHERE totals.user_id = users.id
        """
    )
