"""Serves the API on the development database, and feeds the demo zone."""

import argparse
from multiprocessing import get_context
from threading import Thread

import uvicorn

from dev.server.app import create_development_app
from dev.server.demo.live_feed import run_live_feed
from dev.server.job_queue import InProcessJobQueue
from dev.server.mail import ConsoleMailSender
from scripts.databases import LocalSettings
from tallyport.database import create_database_engine
from tallyport.job_queue import JobQueue, RedisJobQueue
from tallyport.mail import MailSender, SmtpMailSender
from tallyport.settings import WorkerSettings
from tallyport.worker import create_worker


def create_mail_sender(settings: LocalSettings) -> MailSender:
    if not settings.smtp_url:
        return ConsoleMailSender()
    return SmtpMailSender(settings.smtp_url, settings.mail_from)


def start_job_queue(settings: LocalSettings) -> JobQueue:
    if not settings.redis_url:
        return InProcessJobQueue(settings.database_url)
    worker_settings = WorkerSettings(
        database_url=settings.database_url, redis_url=settings.redis_url
    )
    get_context("spawn").Process(target=run_worker, args=[worker_settings], daemon=True).start()
    return RedisJobQueue(settings.redis_url)


def run_worker(settings: WorkerSettings) -> None:
    create_worker(settings).run()


def run_server(port: int) -> None:
    settings = LocalSettings()
    app = create_development_app(
        database_url=settings.database_url,
        mail_sender=create_mail_sender(settings),
        job_queue=start_job_queue(settings),
    )
    engine = create_database_engine(settings.database_url)
    api_url = f"http://127.0.0.1:{port}"
    Thread(target=run_live_feed, args=[engine], kwargs={"api_url": api_url}, daemon=True).start()
    # A phone reaches the server over the local network.
    uvicorn.run(app, host="0.0.0.0", port=port, log_level="warning")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    run_server(parser.parse_args().port)
