"""The dev server: the real routes with stand-ins, on PostgreSQL alone. Run `python -m dev.server`."""

import signal
from types import FrameType

import uvicorn
from fastapi import FastAPI
from starlette.middleware import Middleware

from dev import routes
from dev.adapters import InProcessJobQueue, LoggingMailer
from dev.database import derive_real_library_settings, prepare_database
from dev.faults import FaultMiddleware, Faults, FaultSwitches, FaultyComposer
from dev.library import has_editions, load_library
from dev.settings import DevSettings
from readback.app import Adapters, create_app
from readback.assistant.composition import AnswerComposer, QuoteComposer
from readback.database import SessionFactory
from readback.retrieval.service import IndexProvider
from readback.settings import ApiSettings

# A phone on the same network must reach the server.
ALL_INTERFACES = "0.0.0.0"


class GracefulServer(uvicorn.Server):
    """npm and concurrently each forward Ctrl-C, and uvicorn aborts its shutdown at the second one."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def create_dev_app(settings: ApiSettings, session_factory: SessionFactory) -> FastAPI:
    switches = FaultSwitches(Faults())

    def create_composer(index_provider: IndexProvider) -> AnswerComposer:
        return FaultyComposer(QuoteComposer(index_provider), switches, settings.answer_timeout_seconds)

    job_queue = InProcessJobQueue(session_factory, settings.storage_dir)
    app = create_app(settings, Adapters(LoggingMailer(), job_queue, create_composer))
    app.state.fault_switches = switches
    app.include_router(routes.router)
    # Appended as the innermost middleware, so that a forced error gets its CORS headers.
    app.user_middleware.append(Middleware(FaultMiddleware, switches))
    return app


def run_server() -> None:
    settings = DevSettings.load_or_exit()
    session_factory = prepare_database(settings.database_url)
    if settings.dev_library_dir is not None and has_editions(session_factory, is_sample=True):
        settings = derive_real_library_settings(settings)
        session_factory = prepare_database(settings.database_url)
    load_library(session_factory, settings)
    print(f"The dev server is at http://localhost:{settings.port}. Sign-in codes appear here.", flush=True)
    app = create_dev_app(settings, session_factory)
    config = uvicorn.Config(
        app, host=ALL_INTERFACES, port=settings.port, log_level="warning", timeout_graceful_shutdown=1
    )
    # uvicorn restores this handler after it has stopped, so that no late interrupt prints a traceback.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    GracefulServer(config).run()


if __name__ == "__main__":
    run_server()
