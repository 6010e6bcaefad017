"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("base_currency", sa.String(length=3), nullable=False),
        sa.Column("theme_color", sa.String(length=7), nullable=False),
        sa.Column("logo_key", sa.BINARY(length=16), nullable=True),
        sa.Column(
            "sign_in_image",
            sa.Enum("logo", "photo", name="signinimage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("mileage_rate", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column(
            "distance_unit",
            sa.Enum("km", "mi", name="distanceunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("week_start_day", sa.SmallInteger(), nullable=False),
        sa.Column("receipt_threshold", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("lock_date", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", "expires_at"),
    )
    op.create_table(
        "access_lists",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_ids", sa.JSON(), nullable=False),
        sa.Column("role_ids", sa.JSON(), nullable=False),
        sa.Column("branch_ids", sa.JSON(), nullable=False),
        sa.Column("grants", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_access_lists_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id", "name_key", name=op.f("uq_access_lists_organization_id_name_key")
        ),
    )
    op.create_table(
        "branches",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "store", "location", "department", name="branchkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_branches_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id", "name_key", name=op.f("uq_branches_organization_id_name_key")
        ),
    )
    op.create_table(
        "brandings",
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "font",
            sa.Enum(
                "inter", "sourceSerif", "dmSans", name="reportfont", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("header_text", sa.String(length=200), nullable=False),
        sa.Column("footer_text", sa.String(length=200), nullable=False),
        sa.Column("primary_color", sa.String(length=7), nullable=False),
        sa.Column("logo_key", sa.BINARY(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_brandings_organization_id")
        ),
        sa.PrimaryKeyConstraint("organization_id"),
    )
    op.create_table(
        "custom_attributes",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "task",
                "project",
                "expense",
                "time",
                name="attributeentity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "text",
                "number",
                "date",
                "choice",
                name="attributetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("choices", sa.JSON(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_custom_attributes_organization_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id",
            "entity",
            "name_key",
            name=op.f("uq_custom_attributes_organization_id_entity_name_key"),
        ),
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_customers_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id", "name_key", name=op.f("uq_customers_organization_id_name_key")
        ),
    )
    op.create_table(
        "fx_rates",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("base", sa.String(length=3), nullable=False),
        sa.Column("quote", sa.String(length=3), nullable=False),
        sa.Column("rate", sa.Numeric(precision=20, scale=10), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("auto", "manual", name="fxratesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_fx_rates_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id",
            "base",
            "quote",
            "date",
            name=op.f("uq_fx_rates_organization_id_base_quote_date"),
        ),
    )
    op.create_index(
        op.f("ix_fx_rates_organization_id_date"),
        "fx_rates",
        ["organization_id", "date"],
        unique=False,
    )
    op.create_table(
        "lookups",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "expenseType",
                "paymentType",
                "merchant",
                "currency",
                "location",
                name="lookupkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("icon", sa.String(length=40), nullable=True),
        sa.Column("account_code", sa.String(length=40), nullable=True),
        sa.Column("limit_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("employee_paid", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_lookups_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id",
            "kind",
            "name_key",
            name=op.f("uq_lookups_organization_id_kind_name_key"),
        ),
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "deduplication_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=True
        ),
        sa.Column("sender_name", sa.String(length=200), nullable=False),
        sa.Column("recipient", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("reply_to", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.Column("subject", sa.String(length=300), nullable=False),
        sa.Column("text_body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("html_body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("logo_key", sa.BINARY(length=16), nullable=True),
        sa.Column("attachment_key", sa.BINARY(length=16), nullable=True),
        sa.Column("attachment_name", sa.String(length=200), nullable=True),
        sa.Column(
            "state",
            sa.Enum("pending", "sent", "failed", name="emailstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_outbox_emails_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id",
            "deduplication_key",
            name=op.f("uq_outbox_emails_organization_id_deduplication_key"),
        ),
    )
    op.create_index(
        op.f("ix_outbox_emails_state_next_attempt_at"),
        "outbox_emails",
        ["state", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "roles",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "predefined_role",
            sa.Enum(
                "administrator",
                "manager",
                "member",
                "viewer",
                name="predefinedrole",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("grants", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_roles_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id", "name_key", name=op.f("uq_roles_organization_id_name_key")
        ),
    )
    op.create_table(
        "task_statuses",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("closed", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_task_statuses_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "organization_id", "name_key", name=op.f("uq_task_statuses_organization_id_name_key")
        ),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("display_name", sa.String(length=200), nullable=False),
        sa.Column("role_id", sa.BINARY(length=16), nullable=False),
        sa.Column("branch_ids", sa.JSON(), nullable=False),
        sa.Column("code_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_invites_organization_id")
        ),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_invites_role_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
        sa.UniqueConstraint(
            "organization_id", "email", name=op.f("uq_invites_organization_id_email")
        ),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("branch_id", sa.BINARY(length=16), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("name_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "type",
            sa.Enum("customer", "internal", name="projecttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("customer_id", sa.BINARY(length=16), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "archived", name="projectstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("budget", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("budget_includes_time", sa.Boolean(), nullable=False),
        sa.Column("budget_minutes", sa.Integer(), nullable=True),
        sa.Column("attributes", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_projects_branch_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_projects_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_projects_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_projects_organization_id_name_key"),
        "projects",
        ["organization_id", "name_key"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("display_name", sa.String(length=200), nullable=False),
        sa.Column("photo_key", sa.BINARY(length=16), nullable=True),
        sa.Column("role_id", sa.BINARY(length=16), nullable=False),
        sa.Column("branch_ids", sa.JSON(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("recovery_code_hash", sa.BINARY(length=32), nullable=True),
        sa.Column("hourly_rate", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("daily_digest_enabled", sa.Boolean(), nullable=False),
        sa.Column("weekly_reminder_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_users_organization_id")
        ),
        sa.ForeignKeyConstraint(["role_id"], ["roles.id"], name=op.f("fk_users_role_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("device_key_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sender_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "report",
                "progressUpdate",
                "weeklyUpdate",
                name="deliverykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("email_id", sa.BINARY(length=16), nullable=True),
        sa.Column("recipient", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["email_id"], ["outbox_emails.id"], name=op.f("fk_deliveries_email_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_deliveries_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_deliveries_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_deliveries_sender_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_deliveries_project_id"), "deliveries", ["project_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("key_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("platform", sa.String(length=32), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "authorized", "revoked", name="devicestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("requested_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_seen_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_by", sa.BINARY(length=16), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_devices_decided_by")),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_devices_organization_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "key_hash", name=op.f("uq_devices_user_id_key_hash")),
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("type_id", sa.BINARY(length=16), nullable=False),
        sa.Column("merchant_id", sa.BINARY(length=16), nullable=True),
        sa.Column("payment_type_id", sa.BINARY(length=16), nullable=True),
        sa.Column("location_id", sa.BINARY(length=16), nullable=True),
        sa.Column("note", sa.String(length=2000), nullable=False),
        sa.Column("attributes", sa.JSON(), nullable=False),
        sa.Column("billable", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("tax_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("fx_rate", sa.Numeric(precision=20, scale=10), nullable=True),
        sa.Column("base_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("fx_rate_date", sa.Date(), nullable=True),
        sa.Column("fx_rate_typed", sa.Boolean(), nullable=False),
        sa.Column("is_mileage", sa.Boolean(), nullable=False),
        sa.Column("distance", sa.Numeric(precision=9, scale=2), nullable=True),
        sa.Column(
            "distance_unit",
            sa.Enum("km", "mi", name="distanceunit", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("rate", sa.Numeric(precision=12, scale=4), nullable=True),
        sa.Column("rate_changed", sa.Boolean(), nullable=False),
        sa.Column("imported", sa.Boolean(), nullable=False),
        sa.Column("import_fingerprint", sa.BINARY(length=16), nullable=True),
        sa.Column("invoiced_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reimbursement_id", sa.BINARY(length=16), nullable=True),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "denied",
                name="approvalstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(length=500), nullable=True),
        sa.Column("approver_id", sa.BINARY(length=16), nullable=True),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_expenses_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["lookups.id"], name=op.f("fk_expenses_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["lookups.id"], name=op.f("fk_expenses_merchant_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_expenses_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_type_id"], ["lookups.id"], name=op.f("fk_expenses_payment_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_expenses_project_id")
        ),
        sa.ForeignKeyConstraint(["type_id"], ["lookups.id"], name=op.f("fk_expenses_type_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_expenses_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_expenses_organization_id_amount_date"),
        "expenses",
        ["organization_id", "amount", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_organization_id_date"),
        "expenses",
        ["organization_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_organization_id_state_submitted_at"),
        "expenses",
        ["organization_id", "state", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_project_id_date"), "expenses", ["project_id", "date"], unique=False
    )
    op.create_index(
        "ix_expenses_reimbursement",
        "expenses",
        [
            "organization_id",
            "reimbursement_id",
            "state",
            "user_id",
            "imported",
            "is_mileage",
            "payment_type_id",
            "project_id",
            "date",
            "base_amount",
        ],
        unique=False,
    )
    op.create_index(
        "ix_expenses_totals",
        "expenses",
        ["project_id", "state", "date", "user_id", "type_id", "base_amount"],
        unique=False,
    )
    op.create_index(op.f("ix_expenses_user_id_date"), "expenses", ["user_id", "date"], unique=False)
    op.create_index(
        op.f("ix_expenses_user_id_import_fingerprint"),
        "expenses",
        ["user_id", "import_fingerprint"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_user_id_state_date"),
        "expenses",
        ["user_id", "state", "date"],
        unique=False,
    )
    op.create_table(
        "favorites",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "expense", "mileage", "time", name="favoritekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("preset", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_favorites_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_favorites_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("code_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        sa.UniqueConstraint("code_hash", name=op.f("uq_password_resets_code_hash")),
    )
    op.create_table(
        "progress_schedules",
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column("sender_id", sa.BINARY(length=16), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("weekday", sa.SmallInteger(), nullable=False),
        sa.Column("message", sa.String(length=2000), nullable=False),
        sa.Column("saved_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_progress_schedules_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_progress_schedules_sender_id")
        ),
        sa.PrimaryKeyConstraint("project_id"),
    )
    op.create_table(
        "project_rates",
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_project_rates_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_project_rates_user_id")),
        sa.PrimaryKeyConstraint("project_id", "user_id"),
    )
    op.create_table(
        "reimbursements",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("reference", sa.String(length=100), nullable=False),
        sa.Column("recorded_by_id", sa.BINARY(length=16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_reimbursements_organization_id"),
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id"], ["users.id"], name=op.f("fk_reimbursements_recorded_by_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_reimbursements_organization_id_paid_on"),
        "reimbursements",
        ["organization_id", "paid_on"],
        unique=False,
    )
    op.create_table(
        "stored_files",
        sa.Column("key", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("uploader_id", sa.BINARY(length=16), nullable=False),
        sa.Column("content_type", sa.String(length=40), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attached_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_stored_files_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_stored_files_uploader_id")
        ),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index(
        op.f("ix_stored_files_attached_at"), "stored_files", ["attached_at"], unique=False
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("title_key", sa.String(length=200, collation="utf8mb4_bin"), nullable=False),
        sa.Column("assignee_id", sa.BINARY(length=16), nullable=True),
        sa.Column("status_id", sa.BINARY(length=16), nullable=False),
        sa.Column("status_changed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("billable", sa.Boolean(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "sort_date",
            sa.Date(),
            sa.Computed("coalesce(due_date, DATE '9999-12-31')", persisted=True),
            nullable=True,
        ),
        sa.Column("attributes", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_tasks_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_tasks_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["status_id"], ["task_statuses.id"], name=op.f("fk_tasks_status_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_status_id"), "tasks", ["assignee_id", "status_id"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_project_id_status_id_sort_date"),
        "tasks",
        ["project_id", "status_id", "sort_date"],
        unique=False,
    )
    op.create_table(
        "timesheets",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("is_follow_up", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "denied",
                name="approvalstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(length=500), nullable=True),
        sa.Column("approver_id", sa.BINARY(length=16), nullable=True),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_timesheets_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_timesheets_organization_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_timesheets_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_timesheets_organization_id_state_submitted_at"),
        "timesheets",
        ["organization_id", "state", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timesheets_organization_id_week_start"),
        "timesheets",
        ["organization_id", "week_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timesheets_user_id_week_start"),
        "timesheets",
        ["user_id", "week_start"],
        unique=False,
    )
    op.create_table(
        "transitions",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("item_id", sa.BINARY(length=16), nullable=False),
        sa.Column("actor_id", sa.BINARY(length=16), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "submitted",
                "withdrawn",
                "approved",
                "denied",
                "reopened",
                name="transitionaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.String(length=500), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_transitions_actor_id")),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_transitions_organization_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_transitions_item_id"), "transitions", ["item_id"], unique=False)
    op.create_table(
        "week_reminders",
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_week_reminders_user_id")),
        sa.PrimaryKeyConstraint("user_id", "week_start"),
    )
    op.create_table(
        "access_events",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("device_id", sa.BINARY(length=16), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "sign_in_failed",
                "signed_out",
                "password_changed",
                "device_requested",
                "device_authorized",
                "device_revoked",
                "device_recovered",
                "user_invited",
                "user_deactivated",
                "user_reactivated",
                "permissions_changed",
                "data_exported",
                "data_imported",
                "history_imported",
                "report_sent",
                "lock_date_changed",
                name="accessaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("detail", sa.String(length=500), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_access_events_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_access_events_organization_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_access_events_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_access_events_organization_id_action_at"),
        "access_events",
        ["organization_id", "action", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_access_events_organization_id_at"),
        "access_events",
        ["organization_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_access_events_user_id_at"), "access_events", ["user_id", "at"], unique=False
    )
    op.create_table(
        "expense_receipts",
        sa.Column("expense_id", sa.BINARY(length=16), nullable=False),
        sa.Column("receipt_key", sa.BINARY(length=16), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["expense_id"],
            ["expenses.id"],
            name=op.f("fk_expense_receipts_expense_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["receipt_key"], ["stored_files.key"], name=op.f("fk_expense_receipts_receipt_key")
        ),
        sa.PrimaryKeyConstraint("expense_id", "receipt_key"),
    )
    op.create_index(
        op.f("ix_expense_receipts_receipt_key"), "expense_receipts", ["receipt_key"], unique=False
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.BINARY(length=16), nullable=False),
        sa.Column("organization_id", sa.BINARY(length=16), nullable=False),
        sa.Column("user_id", sa.BINARY(length=16), nullable=False),
        sa.Column("project_id", sa.BINARY(length=16), nullable=False),
        sa.Column("task_id", sa.BINARY(length=16), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("minutes", sa.SmallInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("business", "personal", name="timekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("billable", sa.Boolean(), nullable=False),
        sa.Column("note", sa.String(length=2000), nullable=False),
        sa.Column("attributes", sa.JSON(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "denied",
                name="approvalstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("timesheet_id", sa.BINARY(length=16), nullable=True),
        sa.Column("hourly_rate", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("billable_amount", sa.Numeric(precision=16, scale=2), nullable=True),
        sa.Column("imported", sa.Boolean(), nullable=False),
        sa.Column("import_fingerprint", sa.BINARY(length=16), nullable=True),
        sa.Column("invoiced_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_time_entries_organization_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_time_entries_project_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_time_entries_task_id")),
        sa.ForeignKeyConstraint(
            ["timesheet_id"], ["timesheets.id"], name=op.f("fk_time_entries_timesheet_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_time_entries_user_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_time_entries_import_fingerprint"),
        "time_entries",
        ["import_fingerprint"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_project_totals",
        "time_entries",
        [
            "project_id",
            "date",
            "id",
            "state",
            "kind",
            "billable",
            "minutes",
            "billable_amount",
            "user_id",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_time_entries_state_user_id_date"),
        "time_entries",
        ["state", "user_id", "date"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_task_totals",
        "time_entries",
        ["task_id", "kind", "state", "user_id", "minutes"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_team_pages",
        "time_entries",
        ["organization_id", "date", "id", "state", "kind", "billable", "user_id", "project_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_time_entries_timesheet_id"), "time_entries", ["timesheet_id"], unique=False
    )
    op.create_index(
        op.f("ix_time_entries_user_id_date"), "time_entries", ["user_id", "date"], unique=False
    )


def downgrade() -> None:
    op.drop_table("time_entries")
    op.drop_table("expense_receipts")
    op.drop_table("access_events")
    op.drop_table("week_reminders")
    op.drop_table("transitions")
    op.drop_table("timesheets")
    op.drop_table("tasks")
    op.drop_table("stored_files")
    op.drop_table("reimbursements")
    op.drop_table("project_rates")
    op.drop_table("progress_schedules")
    op.drop_table("password_resets")
    op.drop_table("favorites")
    op.drop_table("expenses")
    op.drop_table("devices")
    op.drop_table("deliveries")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("projects")
    op.drop_table("invites")
    op.drop_table("task_statuses")
    op.drop_table("roles")
    op.drop_table("outbox_emails")
    op.drop_table("lookups")
    op.drop_table("fx_rates")
    op.drop_table("customers")
    op.drop_table("custom_attributes")
    op.drop_table("brandings")
    op.drop_table("branches")
    op.drop_table("access_lists")
    op.drop_table("rate_limit_counters")
    op.drop_table("organizations")
