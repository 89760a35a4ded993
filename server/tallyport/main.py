"""The API application and its production entry point."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from tallyport.analytics.analysis.router import router as analysis_router
from tallyport.analytics.router import router as analytics_router
from tallyport.auth.router import router as auth_router
from tallyport.body_limit import BodyLimitMiddleware
from tallyport.clock import Clock, get_system_time
from tallyport.database import Database
from tallyport.dependencies import AppServices
from tallyport.error_handlers import ErrorResponse, add_error_handlers
from tallyport.external_series.bundled import sync_bundled_series
from tallyport.external_series.router import router as external_series_router
from tallyport.forecast.router import router as forecast_router
from tallyport.health import router as health_router
from tallyport.imports.router import router as imports_router
from tallyport.ingest.router import router as ingest_router
from tallyport.job_queue import JobQueue, RedisJobQueue
from tallyport.mail import MailSender, SmtpMailSender
from tallyport.members.router import router as members_router
from tallyport.policies.router import router as policies_router
from tallyport.reports.router import router as reports_router
from tallyport.settings import ApiSettings, ProductionSettings
from tallyport.zones.router import router as zones_router

ROUTERS = (
    health_router,
    auth_router,
    zones_router,
    members_router,
    imports_router,
    ingest_router,
    analytics_router,
    analysis_router,
    external_series_router,
    forecast_router,
    policies_router,
    reports_router,
)
GZIP_COMPRESSION_LEVEL = 1
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005


def create_app(
    *, settings: ApiSettings, mail_sender: MailSender, job_queue: JobQueue, clock: Clock
) -> FastAPI:
    database = Database(settings.database_url)

    @asynccontextmanager
    async def close_connections_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
        yield
        database.engine.dispose()

    app = FastAPI(
        title="Tallyport",
        version="1.0.0",
        lifespan=close_connections_on_shutdown,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.services = AppServices(
        settings=settings,
        database=database,
        mail_sender=mail_sender,
        job_queue=job_queue,
        clock=clock,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_COMPRESSION_LEVEL)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    app = create_app(
        settings=settings,
        mail_sender=SmtpMailSender(settings.smtp_url, settings.mail_from),
        job_queue=RedisJobQueue(settings.redis_url),
        clock=get_system_time,
    )
    sync_bundled_series(app.state.services.database.engine, now=get_system_time())
    # Otherwise, each full garbage collection traverses every object of the imported libraries.
    gc.freeze()
    # While a file is parsed, other requests wait this long for the GIL after every socket call.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    return app
