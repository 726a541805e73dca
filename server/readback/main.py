"""The production API: `python -m readback.main`."""

import uvicorn
from fastapi import FastAPI

from readback.accounts.mailer import SmtpMailer, SmtpSettings
from readback.app import Adapters, create_app
from readback.jobs import CeleryJobQueue
from readback.logs import RequestLogMiddleware, configure_logging
from readback.settings import ApiSettings

MAX_WEBSOCKET_MESSAGE_SIZE = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10


class ProductionSettings(ApiSettings, SmtpSettings):
    host: str = "127.0.0.1"
    process_count: int = 2
    trusted_proxies: list[str] = []
    """The addresses or networks whose X-Forwarded-For header is believed."""


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    app = create_app(settings, Adapters(SmtpMailer(settings), CeleryJobQueue(settings.redis_url)))
    app.add_middleware(RequestLogMiddleware)
    return app


def run_api() -> None:
    settings = ProductionSettings.load_or_exit()
    configure_logging()
    uvicorn.run(
        "readback.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.process_count,
        forwarded_allow_ips=settings.trusted_proxies,
        access_log=False,
        log_config=None,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    run_api()
