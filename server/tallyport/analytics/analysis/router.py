from typing import Annotated

from fastapi import APIRouter, Query

from tallyport.analytics.analysis import service
from tallyport.analytics.analysis.schemas import AnalysisQuery, AnalysisResponse
from tallyport.dependencies import CurrentTime, DatabaseSession, MemberAccess

router = APIRouter(tags=["analysis"])


@router.get("/analysis")
def get_analysis(
    access: MemberAccess,
    query: Annotated[AnalysisQuery, Query()],
    session: DatabaseSession,
    now: CurrentTime,
) -> AnalysisResponse:
    """Break a period down by time, category or age band, and list its weak points."""
    return service.get_analysis(session, zone=access.zone, query=query, now=now)
