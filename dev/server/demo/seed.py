"""Loads the demo zone through the product's own services."""

import csv
import io
import json
import tomllib
from datetime import datetime, timedelta
from itertools import groupby
from pathlib import Path

from sqlalchemy import Engine
from sqlmodel import Session, select

from dev.server.demo.records import Row, generate_macro_rows, generate_trade_rows
from tallyport.analytics.periods import DateRange, Period, PeriodType
from tallyport.auth.passwords import hash_password
from tallyport.clock import get_system_time
from tallyport.enums import Language, MemberStatus, Metric, Role, Source
from tallyport.forecast.job import execute_forecast_run
from tallyport.forecast.service import create_forecast_run
from tallyport.imports.service import commit_import_batch, preview_import
from tallyport.ingest.keys import KEY_PREFIX_LENGTH, hash_key
from tallyport.models.accounts import User
from tallyport.models.imports import ImportType, IngestKey
from tallyport.models.zones import Member, Zone
from tallyport.policies.schemas import PolicyContent
from tallyport.policies.service import create_policy
from tallyport.reports.service import create_report
from tallyport.zones.schemas import ZoneCreate
from tallyport.zones.service import create_zone

DEMO_DIRECTORY = Path(__file__).resolve().parent
TEST_LOGINS_PATH = DEMO_DIRECTORY.parents[1] / "test-logins.json"
DEMO_ZONE = ZoneCreate(
    name="Demo Bonded Zone",
    currency="CNY",
    time_zone="Asia/Shanghai",
    tax_rate_note="Retail imports pay a combined rate of 9.1%. Exports are exempt.",
)
# Fixed, because the database stores only hashes and the live feed needs the keys at every start.
INGEST_KEYS = {source: f"tpk_demo_{source}" for source in Source}
HISTORY_MONTH_COUNT = 72
REPORTS = (
    (PeriodType.YEAR, Role.STEWARD, Language.ENGLISH),
    (PeriodType.MONTH, Role.OPERATOR, Language.CHINESE),
    (PeriodType.MONTH, Role.OPERATOR, Language.ENGLISH),
    (PeriodType.QUARTER, Role.STEWARD, Language.ENGLISH),
)


def seed_demo_zone(engine: Engine, *, now: datetime) -> None:
    """Create the demo zone, unless the database already has a zone."""
    with Session(engine, expire_on_commit=False) as session:
        if session.exec(select(Zone)).first():
            return
        print("Creating the demo zone...", flush=True)
        zone = create_zone_with_members(session, now=now)
        import_history(session, zone=zone, now=now)
        add_policies(session, zone=zone, now=now)
        add_ingest_keys(session, zone=zone, now=now)
        for metric in (Metric.ORDER_COUNT, Metric.GOODS_VALUE):
            run = create_forecast_run(session, zone=zone, metric=metric, now=get_system_time())
            session.commit()
            execute_forecast_run(engine, run_id=run.id, clock=get_system_time)
        add_reports(session, zone=zone)
        session.commit()


def get_member(session: Session, *, zone: Zone, role: Role) -> Member:
    return session.exec(select(Member).where(Member.zone_id == zone.id, Member.role == role)).one()


def create_zone_with_members(session: Session, *, now: datetime) -> Zone:
    test_logins = json.loads(TEST_LOGINS_PATH.read_text(encoding="utf-8"))
    password_hash = hash_password(test_logins["password"])
    users_by_role = {
        login["role"]: User(email=login["email"], password_hash=password_hash, created_at=now)
        for login in test_logins["logins"]
    }
    session.add_all(users_by_role.values())
    zone = create_zone(session, user=users_by_role[Role.STEWARD], request=DEMO_ZONE, now=now)
    for role in (Role.OPERATOR, Role.ENTERPRISE, Role.GOVERNMENT):
        user = users_by_role[role]
        session.add(
            Member(
                zone_id=zone.id,
                user_id=user.id,
                email=user.email,
                role=role,
                status=MemberStatus.ACTIVE,
            )
        )
    return zone


def import_history(session: Session, *, zone: Zone, now: datetime) -> None:
    """Import the national totals, and one trade file per year through yesterday."""
    today = zone.to_local_time(now).date()
    first_month = Period.from_date(PeriodType.MONTH, today).shift(-HISTORY_MONTH_COUNT)
    steward = get_member(session, zone=zone, role=Role.STEWARD)

    def import_rows(import_type: ImportType, file_name: str, rows: list[Row]) -> None:
        preview = preview_import(
            session,
            zone=zone,
            import_type=import_type,
            file_name=file_name,
            content=encode_csv(rows),
            encoding=None,
            created_by=steward.email,
            now=get_system_time(),
        )
        commit_import_batch(session, zone=zone, batch_id=preview.id, now=get_system_time())

    months = [first_month.shift(index) for index in range(HISTORY_MONTH_COUNT)]
    rows = [row for month in months for row in generate_macro_rows(month, reference_date=today)]
    import_rows(ImportType.MACRO, "demo-national-totals.csv", rows)

    dates = DateRange(first_month.start_date, today - timedelta(days=1)).list_dates()
    for year, days in groupby(dates, key=lambda day: day.year):
        rows = [row for day in days for row in generate_trade_rows(day, reference_date=today)]
        import_rows(ImportType.TRADE, f"demo-trade-{year}.csv", rows)


def encode_csv(rows: list[Row]) -> bytes:
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, fieldnames=rows[0])
    writer.writeheader()
    writer.writerows(rows)
    return buffer.getvalue().encode()


def add_policies(session: Session, *, zone: Zone, now: datetime) -> None:
    steward = get_member(session, zone=zone, role=Role.STEWARD)
    samples = tomllib.loads((DEMO_DIRECTORY / "policies.toml").read_text(encoding="utf-8"))
    for sample in samples["policies"]:
        issued_on = now.date() - timedelta(days=sample.pop("age_days"))
        content = PolicyContent(**sample, issued_on=issued_on)
        create_policy(session, author=steward, content=content, now=now)


def add_ingest_keys(session: Session, *, zone: Zone, now: datetime) -> None:
    steward = get_member(session, zone=zone, role=Role.STEWARD)
    session.add_all(
        IngestKey(
            zone_id=zone.id,
            name=f"Demo {source} feed",
            source=source,
            key_hash=hash_key(key),
            key_prefix=key[:KEY_PREFIX_LENGTH],
            created_by=steward.email,
            created_at=now,
        )
        for source, key in INGEST_KEYS.items()
    )


def add_reports(session: Session, *, zone: Zone) -> None:
    for period_type, role, language in REPORTS:
        now = get_system_time()
        period = Period.from_date(period_type, zone.to_local_time(now).date()).get_previous()
        author = get_member(session, zone=zone, role=role)
        create_report(session, zone=zone, author=author, period=period, language=language, now=now)
