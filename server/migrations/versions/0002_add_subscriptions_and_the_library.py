"""Add subscriptions and the library"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"
branch_labels = None


def upgrade() -> None:
    op.create_table(
        "library_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "chinese",
                "math",
                "english",
                "physics",
                "chemistry",
                "biology",
                "history",
                "geography",
                "politics",
                "other",
                name="subject",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("edition", sa.Text(), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=False),
        sa.Column(
            "term",
            sa.Enum("unit", "midterm", "final", name="term", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("page_sizes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_library_entries")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_library_entries_sequence_number")),
    )
    op.create_index(
        op.f("ix_library_entries_edition"), "library_entries", ["edition"], unique=False
    )
    op.create_index(
        op.f("ix_library_entries_subject_grade_term"),
        "library_entries",
        ["subject", "grade", "term"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("month", "quarter", "year", name="vipplan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("in_trial", sa.Boolean(), nullable=False),
        sa.Column("replaced_subscription_id", sa.Text(), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_subscription_id"),
        "subscriptions",
        ["replaced_subscription_id"],
        unique=False,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
