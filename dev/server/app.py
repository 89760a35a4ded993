"""The API as development and the app's tests run it, with stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.mail import ConsoleMailSender
from tallyport.clock import get_system_time
from tallyport.job_queue import JobQueue
from tallyport.mail import MailSender
from tallyport.main import create_app
from tallyport.settings import ApiSettings

# Fixed, so that a restart of the server does not sign the app out.
DEVELOPMENT_JWT_SECRET = "development-only-secret-0123456789"


def create_development_app(
    *, database_url: str, mail_sender: MailSender, job_queue: JobQueue
) -> FastAPI:
    settings = ApiSettings(
        database_url=database_url, jwt_secret=DEVELOPMENT_JWT_SECRET, signup_allowlist="*"
    )
    app = create_app(
        settings=settings, mail_sender=mail_sender, job_queue=job_queue, clock=get_system_time
    )
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    if isinstance(mail_sender, ConsoleMailSender):
        app.add_api_route("/dev/mail", mail_sender.list_mails, include_in_schema=False)
    return app
