"""Forecast runs and their results."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Column, Identity, Index, Numeric, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel, col, select
from sqlmodel.sql.expression import Select

from tallyport.enums import DropReason, EstimatorName, Metric, Scope
from tallyport.models.columns import create_enum_type


class RunState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class FailureCode(StrEnum):
    QUEUE_UNAVAILABLE = "queue_unavailable"
    WORKER_UNAVAILABLE = "worker_unavailable"
    WORKER_LOST = "worker_lost"
    INSUFFICIENT_HISTORY = "insufficient_history"
    COMPUTATION_FAILED = "computation_failed"


class ForecastRun(SQLModel, table=True):
    __tablename__ = "forecast_runs"
    __table_args__ = (
        Index(
            "uq_forecast_runs_active_zone",
            "zone_id",
            unique=True,
            postgresql_where=text("state IN ('queued', 'running')"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    zone_id: UUID = Field(foreign_key="zones.id", index=True)
    metric: Metric = Field(sa_type=create_enum_type(Metric))
    state: RunState = Field(sa_type=create_enum_type(RunState))
    error: FailureCode | None = Field(default=None, sa_type=create_enum_type(FailureCode))
    queued_at: datetime
    started_at: datetime | None = None
    finished_at: datetime | None = None
    lease_expires_at: datetime
    """A queued or running run counts as failed from this time, unless a worker renews it."""


class ForecastSummary(SQLModel, table=True):
    """The input and the measurements of a done run."""

    __tablename__ = "forecast_summaries"

    run_id: UUID = Field(foreign_key="forecast_runs.id", primary_key=True)
    scope: Scope = Field(sa_type=create_enum_type(Scope))
    start_month: date
    actual_values: list[Decimal] = Field(sa_type=ARRAY(Numeric))
    """The fitted months, consecutive from `start_month`."""
    holdout_predictions: list[Decimal] = Field(sa_type=ARRAY(Numeric))
    """Predictions of the last months of `actual_values`, by a fit without those months."""
    estimators: list[EstimatorName] = Field(sa_type=ARRAY(create_enum_type(EstimatorName)))
    mape: Decimal | None
    seasonal_naive_mape: Decimal | None
    variables_used: int
    variables_dropped: int
    drivers: list[dict[str, object]] = Field(sa_type=JSONB)


class ForecastPoint(SQLModel, table=True):
    __tablename__ = "forecast_points"

    run_id: UUID = Field(foreign_key="forecast_runs.id", primary_key=True)
    month: date = Field(primary_key=True)
    predicted: Decimal
    lower: Decimal
    upper: Decimal


class ForecastVariable(SQLModel, table=True):
    """An external series that a done run considered. It was used if it has no `drop_reason`."""

    __tablename__ = "forecast_variables"

    run_id: UUID = Field(foreign_key="forecast_runs.id", primary_key=True)
    series_code: str = Field(primary_key=True)
    drop_reason: DropReason | None = Field(sa_type=create_enum_type(DropReason))


def select_latest_done_run(zone_id: UUID) -> Select[ForecastRun, ForecastSummary]:
    return (
        select(ForecastRun, ForecastSummary)
        .join(ForecastSummary)
        .where(ForecastRun.zone_id == zone_id)
        .order_by(col(ForecastRun.sequence_number).desc())
        .limit(1)
    )
