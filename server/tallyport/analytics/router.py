from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.analytics.big_screen import service as big_screen_service
from tallyport.analytics.big_screen.schemas import BigScreenSummary
from tallyport.analytics.history import service as history_service
from tallyport.analytics.history.schemas import HistoryCoverage, HistoryQuery, HistoryResponse
from tallyport.analytics.live import service as live_service
from tallyport.analytics.live.schemas import LiveSummary
from tallyport.analytics.schemas import InputDate
from tallyport.dependencies import CurrentTime, DatabaseSession, MemberAccess

router = APIRouter(tags=["analytics"])


@router.get("/live")
def get_live_summary(
    access: MemberAccess, session: DatabaseSession, now: CurrentTime, date: InputDate | None = None
) -> LiveSummary:
    """Return the totals, hours and sources of `date`, by default the zone's today."""
    return live_service.get_live_summary(session, zone=access.zone, local_date=date, now=now)


@router.get("/history")
def get_history(
    access: MemberAccess,
    session: DatabaseSession,
    now: CurrentTime,
    query: Annotated[HistoryQuery, Query()],
) -> HistoryResponse:
    """Return one metric by day, month or year, with its total and changes."""
    return history_service.get_history(session, zone=access.zone, query=query, now=now)


@router.get("/history/coverage")
def get_history_coverage(
    access: MemberAccess, session: DatabaseSession, now: CurrentTime
) -> HistoryCoverage:
    """Return the range limit and the dates with data of each scope and granularity."""
    return history_service.get_history_coverage(session, zone=access.zone, now=now)


@router.get("/big-screen")
def get_big_screen_summary(
    access: MemberAccess, session: DatabaseSession, now: CurrentTime
) -> BigScreenSummary:
    """Return today's figures with the trend and the top categories of the last 30 days."""
    return big_screen_service.get_big_screen_summary(session, zone=access.zone, now=now)
