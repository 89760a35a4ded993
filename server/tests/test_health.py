from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from tallyport.main import create_app


def test_health_succeeds_when_database_answers(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_fails_when_database_is_unavailable(settings, mail_sender, job_queue, clock):
    missing_url = make_url(settings.database_url).set(database="tallyport_missing")
    settings.database_url = missing_url.render_as_string(hide_password=False)
    app = create_app(settings=settings, mail_sender=mail_sender, job_queue=job_queue, clock=clock)

    response = TestClient(app).get("/health")

    assert response.status_code == 503
    assert response.json()["code"] == "database_unavailable"


def test_server_recovers_after_database_drops_connections(anonymous_client, session):
    anonymous_client.get("/health")
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )
    )

    assert anonymous_client.get("/health").status_code == 200
