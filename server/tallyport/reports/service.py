"""Generates, lists, reads and deletes reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import defer
from sqlmodel import Session, col, func, inspect, select

from tallyport.analytics.analysis.period_options import list_data_months, list_period_keys
from tallyport.analytics.periods import Period, PeriodType
from tallyport.analytics.selection import Selection
from tallyport.database import lock_zone
from tallyport.enums import Language
from tallyport.errors import ForbiddenError, NotFoundError
from tallyport.models.reports import Report, ReportSequence
from tallyport.models.zones import Member, Zone
from tallyport.reports.checksums import read_data_checksums
from tallyport.reports.rendering import render_report
from tallyport.reports.schemas import (
    ReportMetadata,
    ReportPeriodOptions,
    ReportPeriodsResponse,
    ReportResponse,
)
from tallyport.reports.summary import read_summary
from tallyport.reports.summary_schemas import ReportSummary
from tallyport.schemas import Page, PageParameters


def create_report(
    session: Session,
    *,
    zone: Zone,
    author: Member,
    period: Period,
    language: Language,
    now: datetime,
) -> ReportResponse:
    # The lock keeps batches from being committed between the queries, and orders the versions.
    lock_zone(session, zone_id=zone.id)
    today = zone.to_local_time(now).date()
    summary = read_summary(session, zone=zone, period=period, today=today)
    version = _allocate_version(session, zone=zone, period=period)
    report = Report(
        zone_id=zone.id,
        period_key=period.key,
        version=version,
        language=language,
        content_md=render_report(
            summary, period=period, language=language, version=version, today=today
        ),
        summary=summary.model_dump(mode="json"),
        data_checksum=read_data_checksums(session, zone=zone, periods=[period])[period],
        author_id=author.id,
        created_by=author.email,
        created_at=now,
    )
    session.add(report)
    metadata = _build_metadata(report, zone, author, {period: report.data_checksum})
    return ReportResponse(**dict(metadata), content_md=report.content_md, summary=summary)


def list_reports(
    session: Session, *, zone: Zone, member: Member, page: PageParameters
) -> Page[ReportMetadata]:
    is_in_zone = Report.zone_id == zone.id
    attributes = inspect(Report).attrs
    reports = session.exec(
        select(Report)
        .options(defer(attributes.content_md.class_attribute))
        .options(defer(attributes.summary.class_attribute))
        .where(is_in_zone)
        .order_by(
            col(Report.created_at).desc(), col(Report.period_key).desc(), col(Report.version).desc()
        )
        .offset(page.offset)
        .limit(page.limit)
    ).all()
    total_count = session.exec(select(func.count()).where(is_in_zone)).one()
    periods = {Period.from_key(report.period_key) for report in reports}
    checksums = read_data_checksums(session, zone=zone, periods=periods)
    items = [_build_metadata(report, zone, member, checksums) for report in reports]
    return Page.from_items(items, total_count=total_count, page=page)


def get_report(session: Session, *, zone: Zone, member: Member, report_id: UUID) -> ReportResponse:
    report = _load_report(session, zone=zone, report_id=report_id)
    period = Period.from_key(report.period_key)
    checksums = read_data_checksums(session, zone=zone, periods=[period])
    return ReportResponse(
        **dict(_build_metadata(report, zone, member, checksums)),
        content_md=report.content_md,
        summary=ReportSummary.model_validate(report.summary),
    )


def delete_report(session: Session, *, zone: Zone, member: Member, report_id: UUID) -> None:
    report = _load_report(session, zone=zone, report_id=report_id)
    if report.author_id != member.id:
        raise ForbiddenError(f"Only its author may delete report_id={report_id}")
    session.delete(report)


def list_report_periods(session: Session, *, zone: Zone, now: datetime) -> ReportPeriodsResponse:
    """Return the periods that have data, the running one, and the last ended one as the default."""
    today = zone.to_local_time(now).date()
    data_months = list_data_months(session, selection=Selection(zone))

    def build_options(period_type: PeriodType) -> ReportPeriodOptions:
        last_ended = Period.from_date(period_type, today).get_previous()
        return ReportPeriodOptions(
            period_keys=list_period_keys(period_type, [*data_months, last_ended.start_date, today]),
            default_period_key=last_ended.key,
        )

    return ReportPeriodsResponse(
        month=build_options(PeriodType.MONTH),
        quarter=build_options(PeriodType.QUARTER),
        year=build_options(PeriodType.YEAR),
    )


def _allocate_version(session: Session, *, zone: Zone, period: Period) -> int:
    """Return the next version of the period's report. The caller holds the zone lock."""
    sequence = session.get(ReportSequence, (zone.id, period.key))
    if sequence is None:
        sequence = ReportSequence(zone_id=zone.id, period_key=period.key)
        session.add(sequence)
    sequence.last_version += 1
    return sequence.last_version


def _load_report(session: Session, *, zone: Zone, report_id: UUID) -> Report:
    report = session.get(Report, report_id)
    if report is None or report.zone_id != zone.id:
        raise NotFoundError(f"The zone has no report with report_id={report_id}")
    return report


def _build_metadata(
    report: Report, zone: Zone, member: Member, checksums: dict[Period, str]
) -> ReportMetadata:
    period = Period.from_key(report.period_key)
    created_at = zone.to_local_time(report.created_at)
    return ReportMetadata(
        id=report.id,
        zone_id=report.zone_id,
        period_type=period.type,
        period_key=period.key,
        version=report.version,
        language=report.language,
        created_by=report.created_by,
        created_at=created_at,
        is_own=report.author_id == member.id,
        is_provisional=not period.has_ended(created_at.date()),
        has_data_changed=checksums[period] != report.data_checksum,
    )
