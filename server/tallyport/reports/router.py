from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tallyport.analytics.periods import Period
from tallyport.dependencies import CurrentTime, DatabaseSession, MemberAccess, ReportAuthorAccess
from tallyport.reports import service
from tallyport.reports.schemas import (
    ReportMetadata,
    ReportPeriodsResponse,
    ReportRequest,
    ReportResponse,
)
from tallyport.schemas import Page, PageParameters

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_report(
    access: ReportAuthorAccess, body: ReportRequest, session: DatabaseSession, now: CurrentTime
) -> ReportResponse:
    """Generate the next version of a period's report."""
    period = Period.from_key(body.period_key)
    return service.create_report(
        session,
        zone=access.zone,
        author=access.member,
        period=period,
        language=body.language,
        now=now,
    )


@router.get("")
def list_reports(
    access: MemberAccess, page: Annotated[PageParameters, Query()], session: DatabaseSession
) -> Page[ReportMetadata]:
    """List the zone's reports, newest first."""
    return service.list_reports(session, zone=access.zone, member=access.member, page=page)


@router.get("/periods")
def list_report_periods(
    access: MemberAccess, session: DatabaseSession, now: CurrentTime
) -> ReportPeriodsResponse:
    """List the months, quarters and years that can be chosen for a report."""
    return service.list_report_periods(session, zone=access.zone, now=now)


@router.get("/{report_id}")
def get_report(access: MemberAccess, report_id: UUID, session: DatabaseSession) -> ReportResponse:
    """Return one report with its text and figures."""
    return service.get_report(session, zone=access.zone, member=access.member, report_id=report_id)


@router.delete("/{report_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_report(access: ReportAuthorAccess, report_id: UUID, session: DatabaseSession) -> None:
    """Delete a report that the member generated."""
    service.delete_report(session, zone=access.zone, member=access.member, report_id=report_id)
