"""Routes of the external series."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.dependencies import DatabaseSession, StewardAccess
from tallyport.external_series import service
from tallyport.external_series.schemas import SeriesDetail, SeriesPage, SeriesQuery

router = APIRouter(tags=["external series"])


@router.get("/external-series")
def list_external_series(
    access: StewardAccess, session: DatabaseSession, query: Annotated[SeriesQuery, Query()]
) -> SeriesPage:
    """List the bundled and the imported series, with their use in the last done forecast."""
    return service.list_series(session, zone=access.zone, query=query)


@router.get("/external-series/{series_id}")
def get_external_series(
    access: StewardAccess, session: DatabaseSession, series_id: UUID
) -> SeriesDetail:
    """Return one series with its monthly values."""
    return service.get_series_detail(session, zone=access.zone, series_id=series_id)
