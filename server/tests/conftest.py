"""Fixtures. Requests commit for real on a temporary database, which is emptied after each test."""

from dataclasses import replace
from functools import partialmethod

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlmodel import Session, SQLModel

from scripts.databases import create_temporary_database
from tallyport.database import create_database_engine
from tallyport.main import create_app
from tallyport.settings import ApiSettings
from tallyport.tokens import create_access_token
from tests.factories import create_member, create_zone
from tests.fakes import FakeClock, FakeJobQueue, FakeMailSender

JWT_SECRET = "a-test-secret-of-at-least-32-characters"

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("tallyport_test") as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session
    tables = reversed(SQLModel.metadata.sorted_tables)
    with engine.begin() as connection:
        connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def job_queue():
    return FakeJobQueue()


@pytest.fixture(scope="session")
def default_settings(database_url):
    return ApiSettings(database_url=database_url, jwt_secret=JWT_SECRET, signup_allowlist="*")


@pytest.fixture
def settings(default_settings):
    return default_settings.model_copy()


@pytest.fixture(scope="session")
def shared_client(default_settings):
    """One app serves all tests, because a new one builds its routes and compiles its SQL again."""
    app = create_app(
        settings=default_settings,
        mail_sender=FakeMailSender(),
        job_queue=FakeJobQueue(),
        clock=FakeClock(),
    )
    with TestClient(app) as client:
        yield client


@pytest.fixture
def app(shared_client, session, settings, mail_sender, job_queue, clock):
    """The shared app, with this test's settings and fakes."""
    app = shared_client.app
    app.state.services = replace(
        app.state.services,
        settings=settings,
        mail_sender=mail_sender,
        job_queue=job_queue,
        clock=clock,
    )
    return app


@pytest.fixture
def anonymous_client(shared_client, app):
    return shared_client


@pytest.fixture
def other_zone(session):
    return create_zone(session, name="Other Zone")


@pytest.fixture
def zone(session, other_zone):
    """A zone in Asia/Shanghai. A second tenant always exists beside it."""
    return create_zone(session)


class MemberClient:
    """Sends each request with the member's `zoneId` and a token valid at the clock's time."""

    def __init__(self, client, member, clock):
        self.client = client
        self.member = member
        self.clock = clock

    def request(self, method, path, *, params=None, headers=None, **options):
        token = create_access_token(
            user_id=self.member.user_id, secret=JWT_SECRET, now=self.clock()
        )
        return self.client.request(
            method,
            path,
            params={"zoneId": str(self.member.zone_id)} | (params or {}),
            headers={"Authorization": f"Bearer {token}"} | (headers or {}),
            **options,
        )

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


@pytest.fixture
def create_client(session, anonymous_client, clock):
    """Return a function that adds a member to a zone and returns that member's client."""

    def create_member_client(zone, **member_options):
        member = create_member(session, zone, **member_options)
        return MemberClient(anonymous_client, member, clock)

    return create_member_client


@pytest.fixture
def client(create_client, zone):
    """The client of a steward of `zone`."""
    return create_client(zone)
