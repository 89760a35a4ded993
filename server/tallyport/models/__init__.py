"""The database tables. Importing this package registers all of them in `SQLModel.metadata`."""

from tallyport.models import (
    accounts,
    aggregates,
    external_series,
    forecast,
    imports,
    policies,
    records,
    reports,
    zones,
)

__all__ = [
    "accounts",
    "aggregates",
    "external_series",
    "forecast",
    "imports",
    "policies",
    "records",
    "reports",
    "zones",
]
