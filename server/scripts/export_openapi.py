"""Writes openapi.json, from which the app's API types are generated."""

import json
import secrets
from unittest.mock import Mock

from scripts.databases import SERVER_DIRECTORY
from tallyport.clock import get_system_time
from tallyport.main import create_app
from tallyport.settings import ApiSettings


def export_openapi() -> None:
    # The app serves no request here, so its database and services are never used.
    settings = ApiSettings(
        database_url="postgresql://", jwt_secret=secrets.token_hex(), signup_allowlist=""
    )
    app = create_app(settings=settings, mail_sender=Mock(), job_queue=Mock(), clock=get_system_time)
    document = json.dumps(app.openapi(), ensure_ascii=False, indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
