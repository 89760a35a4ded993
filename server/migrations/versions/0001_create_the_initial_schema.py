"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "age_band_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "buyer_age_band",
            sa.Enum(
                "<18",
                "18-24",
                "25-34",
                "35-44",
                "45-54",
                "55+",
                "unknown",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source", "buyer_age_band"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "bundle_versions",
        sa.Column("fingerprint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("fingerprint"),
    )
    op.create_table(
        "category_age_band_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "buyer_age_band",
            sa.Enum(
                "<18",
                "18-24",
                "25-34",
                "35-44",
                "45-54",
                "55+",
                "unknown",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint(
            "zone_id", "local_date", "direction", "source", "category", "buyer_age_band"
        ),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "category_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source", "category"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "daily_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sqlmodel.sql.sqltypes.UTCDateTime(),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "external_points",
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "month"),
    )
    op.create_table(
        "hourly_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("local_hour", sa.SmallInteger(), nullable=False),
        sa.Column("newest_record_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source", "local_hour"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "monthly_age_band_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "buyer_age_band",
            sa.Enum(
                "<18",
                "18-24",
                "25-34",
                "35-44",
                "45-54",
                "55+",
                "unknown",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source", "buyer_age_band"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "monthly_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "monthly_category_age_band_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "buyer_age_band",
            sa.Enum(
                "<18",
                "18-24",
                "25-34",
                "35-44",
                "45-54",
                "55+",
                "unknown",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint(
            "zone_id", "local_date", "direction", "source", "category", "buyer_age_band"
        ),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "monthly_category_aggregates",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.Column("record_count", sa.BigInteger(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("zone_id", "local_date", "direction", "source", "category"),
        postgresql_with={"fillfactor": 50},
    )
    op.create_table(
        "one_time_codes",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_rate_limit_events_expires_at"), "rate_limit_events", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_rate_limit_events_key"), "rate_limit_events", ["key"], unique=False)
    op.create_table(
        "rejected_rows",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("row_json", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("batch_id", "position"),
    )
    op.create_table(
        "trade_records",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.String(collation="C"), nullable=True),
        sa.Column("occurred_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("local_hour", sa.SmallInteger(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "buyer_age_band",
            sa.Enum(
                "<18",
                "18-24",
                "25-34",
                "35-44",
                "45-54",
                "55+",
                "unknown",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=False),
        sa.Column("tax_paid", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("batch_id", "position"),
    )
    op.create_index(
        "ix_trade_records_record_id",
        "trade_records",
        ["record_id", "zone_id", "source"],
        unique=True,
        postgresql_where=sa.text("record_id IS NOT NULL"),
    )
    op.create_index(
        "ix_trade_records_zone_time",
        "trade_records",
        ["zone_id", "local_date", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("tax_rate_note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "counted_sources",
            sa.ARRAY(
                sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32)
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "categories",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("zone_id", "key"),
    )
    op.create_table(
        "forecast_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "goodsValue",
                "orderCount",
                "freightKg",
                "taxPaid",
                name="metric",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "queued", "running", "done", "failed", name="runstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "queue_unavailable",
                "worker_unavailable",
                "worker_lost",
                "insufficient_history",
                "computation_failed",
                name="failurecode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("queued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("lease_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_forecast_runs_zone_id"), "forecast_runs", ["zone_id"], unique=False)
    op.create_index(
        "uq_forecast_runs_active_zone",
        "forecast_runs",
        ["zone_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('queued', 'running')"),
    )
    op.create_table(
        "ingest_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("customs", "warehouse", "mall", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("key_prefix", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_by", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("revoked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("key_hash"),
    )
    op.create_index(op.f("ix_ingest_keys_zone_id"), "ingest_keys", ["zone_id"], unique=False)
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_verified_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "steward",
                "operator",
                "enterprise",
                "government",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
        ),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("zone_id", "email"),
    )
    op.create_index(op.f("ix_members_email"), "members", ["email"], unique=False)
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_table(
        "policies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("issuer", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "level",
            sa.Enum("national", "local", name="policylevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_by", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_by", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_policies_zone_id"), "policies", ["zone_id"], unique=False)
    op.create_table(
        "report_sequences",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("zone_id", "period_key"),
    )
    op.create_table(
        "forecast_points",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("predicted", sa.Numeric(), nullable=False),
        sa.Column("lower", sa.Numeric(), nullable=False),
        sa.Column("upper", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["forecast_runs.id"],
        ),
        sa.PrimaryKeyConstraint("run_id", "month"),
    )
    op.create_table(
        "forecast_summaries",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("macro", "zone", "newRetail", name="scope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_month", sa.Date(), nullable=False),
        sa.Column("actual_values", sa.ARRAY(sa.Numeric()), nullable=False),
        sa.Column("holdout_predictions", sa.ARRAY(sa.Numeric()), nullable=False),
        sa.Column(
            "estimators",
            sa.ARRAY(
                sa.Enum(
                    "gaussianProcess",
                    "exponentialSmoothing",
                    "neuralNetwork",
                    "gradientBoosting",
                    "constant",
                    name="estimatorname",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("mape", sa.Numeric(), nullable=True),
        sa.Column("seasonal_naive_mape", sa.Numeric(), nullable=True),
        sa.Column("variables_used", sa.Integer(), nullable=False),
        sa.Column("variables_dropped", sa.Integer(), nullable=False),
        sa.Column("drivers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["forecast_runs.id"],
        ),
        sa.PrimaryKeyConstraint("run_id"),
    )
    op.create_table(
        "forecast_variables",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("series_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "drop_reason",
            sa.Enum(
                "missingValues",
                "noVariation",
                "seriesLimit",
                "constantHistory",
                name="dropreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["forecast_runs.id"],
        ),
        sa.PrimaryKeyConstraint("run_id", "series_code"),
    )
    op.create_table(
        "import_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "trade",
                "categorySales",
                "macro",
                "externalSeries",
                name="importtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "previewed",
                "committed",
                "deleted",
                name="batchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("rows_ok", sa.Integer(), nullable=False),
        sa.Column("rows_rejected", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("created_by", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("committed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("ingest_key_id", sa.Uuid(), nullable=True),
        sa.Column("ingest_date", sa.Date(), nullable=True),
        sa.Column("checked_revision", sa.BigInteger(), nullable=True),
        sa.Column("notation_json", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ingest_key_id"],
            ["ingest_keys.id"],
        ),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_import_batches_zone_id"), "import_batches", ["zone_id"], unique=False)
    op.create_table(
        "policy_search_entries",
        sa.Column("policy_id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("plain_body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("normalized_title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("normalized_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("ngrams", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.ForeignKeyConstraint(["policy_id"], ["policies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("policy_id"),
    )
    op.create_index(
        "ix_policy_search_entries_ngrams",
        "policy_search_entries",
        ["ngrams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "zh", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("content_md", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("summary", sa.JSON(), nullable=False),
        sa.Column("data_checksum", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["members.id"],
        ),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("zone_id", "period_key", "version"),
    )
    op.create_table(
        "external_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=True),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("series_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "imported", "economic", "calendar", name="serieskind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("chinese_label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("provider", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("chinese_provider", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("licence", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_synced_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_id"],
            ["import_batches.id"],
        ),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_external_series_batch_id"), "external_series", ["batch_id"], unique=False
    )
    op.create_index(
        op.f("ix_external_series_zone_id"), "external_series", ["zone_id"], unique=False
    )
    op.create_table(
        "monthly_records",
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("macro", "zone", "newRetail", name="scope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("import", "export", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("order_count", sa.BigInteger(), nullable=True),
        sa.Column("goods_value", sa.Numeric(), nullable=False),
        sa.Column("freight_kg", sa.Numeric(), nullable=True),
        sa.Column("tax_paid", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(
            ["batch_id"],
            ["import_batches.id"],
        ),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["zones.id"],
        ),
        sa.PrimaryKeyConstraint("zone_id", "scope", "month", "direction"),
    )
    op.create_index(
        op.f("ix_monthly_records_batch_id"), "monthly_records", ["batch_id"], unique=False
    )
    op.create_table(
        "staged_tables",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("compressed_json", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["batch_id"], ["import_batches.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("batch_id"),
    )


def downgrade() -> None:
    op.drop_table("staged_tables")
    op.drop_index(op.f("ix_monthly_records_batch_id"), table_name="monthly_records")
    op.drop_table("monthly_records")
    op.drop_index(op.f("ix_external_series_zone_id"), table_name="external_series")
    op.drop_index(op.f("ix_external_series_batch_id"), table_name="external_series")
    op.drop_table("external_series")
    op.drop_table("reports")
    op.drop_index(
        "ix_policy_search_entries_ngrams",
        table_name="policy_search_entries",
        postgresql_using="gin",
    )
    op.drop_table("policy_search_entries")
    op.drop_index(op.f("ix_import_batches_zone_id"), table_name="import_batches")
    op.drop_table("import_batches")
    op.drop_table("forecast_variables")
    op.drop_table("forecast_summaries")
    op.drop_table("forecast_points")
    op.drop_table("report_sequences")
    op.drop_index(op.f("ix_policies_zone_id"), table_name="policies")
    op.drop_table("policies")
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_index(op.f("ix_members_email"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_index(op.f("ix_ingest_keys_zone_id"), table_name="ingest_keys")
    op.drop_table("ingest_keys")
    op.drop_index(
        "uq_forecast_runs_active_zone",
        table_name="forecast_runs",
        postgresql_where=sa.text("state IN ('queued', 'running')"),
    )
    op.drop_index(op.f("ix_forecast_runs_zone_id"), table_name="forecast_runs")
    op.drop_table("forecast_runs")
    op.drop_table("categories")
    op.drop_table("zones")
    op.drop_table("users")
    op.drop_index("ix_trade_records_zone_time", table_name="trade_records")
    op.drop_index(
        "ix_trade_records_record_id",
        table_name="trade_records",
        postgresql_where=sa.text("record_id IS NOT NULL"),
    )
    op.drop_table("trade_records")
    op.drop_table("rejected_rows")
    op.drop_index(op.f("ix_rate_limit_events_key"), table_name="rate_limit_events")
    op.drop_index(op.f("ix_rate_limit_events_expires_at"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_table("one_time_codes")
    op.drop_table("monthly_category_aggregates")
    op.drop_table("monthly_category_age_band_aggregates")
    op.drop_table("monthly_aggregates")
    op.drop_table("monthly_age_band_aggregates")
    op.drop_table("hourly_aggregates")
    op.drop_table("external_points")
    op.drop_table("daily_aggregates")
    op.drop_table("category_aggregates")
    op.drop_table("category_age_band_aggregates")
    op.drop_table("bundle_versions")
    op.drop_table("age_band_aggregates")
