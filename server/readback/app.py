"""Wires the domains into one FastAPI application."""

import contextlib
from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from datetime import timedelta
from importlib.metadata import version

import anyio
from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Lifespan

from readback import health, live_socket
from readback.accounts.mailer import Mailer
from readback.accounts.router import router as accounts_router
from readback.assistant.composition import AnswerComposer, QuoteComposer
from readback.assistant.router import router as assistant_router
from readback.assistant.stream import AnswerRunner
from readback.cache_headers import NoStoreMiddleware
from readback.database import create_database_engine, create_session_factory
from readback.error_handlers import ErrorBodyMiddleware, register_error_handlers
from readback.errors import (
    BodyTooLargeError,
    InternalError,
    InvalidRequestError,
    LimitError,
    UnauthorizedError,
    UnavailableError,
    describe_errors,
)
from readback.ingestion.router import router as ingestion_router
from readback.jobs import JobQueue
from readback.library.files import PDF_MEDIA_TYPE
from readback.library.router import router as library_router
from readback.live_listener import NoticeListener
from readback.notes.router import router as notes_router
from readback.portal import serve_portal
from readback.rate_limits import RequestRateLimit, limit_ip_rate
from readback.retrieval.router import router as retrieval_router
from readback.retrieval.service import IndexProvider
from readback.settings import ApiSettings
from readback.updates.router import router as updates_router

MAX_BODY_SIZE = 128 * 1024
MIN_COMPRESSED_SIZE = 32 * 1024
COMPRESSION_LEVEL = 4
ROUTERS = (
    health.router,
    accounts_router,
    library_router,
    retrieval_router,
    assistant_router,
    notes_router,
    updates_router,
    ingestion_router,
    live_socket.router,
)


@dataclass(frozen=True)
class Adapters:
    """The parts that an entry point chooses."""

    mailer: Mailer
    job_queue: JobQueue
    create_composer: Callable[[IndexProvider], AnswerComposer] = QuoteComposer


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes without any state, which is enough to write the OpenAPI file."""
    app = FastAPI(
        title="Readback",
        version=version("readback"),
        docs=None,
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        responses=describe_errors(
            UnauthorizedError,
            BodyTooLargeError,
            InvalidRequestError,
            LimitError,
            InternalError,
            UnavailableError,
        ),
        dependencies=[Depends(limit_ip_rate)],
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: ApiSettings, adapters: Adapters) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    index_provider = IndexProvider(settings.storage_dir)
    notice_listener = NoticeListener(settings.database_url)

    @contextlib.asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(notice_listener.listen_forever)
            yield
            task_group.cancel_scope.cancel()
        engine.dispose()

    app = create_api(run_lifespan)
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.mailer = adapters.mailer
    app.state.job_queue = adapters.job_queue
    app.state.index_provider = index_provider
    app.state.notice_listener = notice_listener
    app.state.user_rate_limit = RequestRateLimit(settings.requests_per_minute_per_user)
    app.state.ip_rate_limit = RequestRateLimit(settings.requests_per_minute_per_ip)
    app.state.answer_runner = AnswerRunner(
        session_factory,
        adapters.create_composer(index_provider),
        timedelta(seconds=settings.answer_timeout_seconds),
    )
    add_middlewares(app, settings)
    if settings.portal_dir is not None:
        serve_portal(app, settings.portal_dir)
    return app


def add_middlewares(app: FastAPI, settings: ApiSettings) -> None:
    """Each wraps those before it, so every error gets its JSON body and then its CORS headers."""
    app.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_COMPRESSED_SIZE,
        compresslevel=COMPRESSION_LEVEL,
        exclude_content_types=("text/event-stream", PDF_MEDIA_TYPE),
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE)
    app.add_middleware(ErrorBodyMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "PATCH", "DELETE"],
        allow_headers=["Authorization", "Cache-Control", "Range", "X-Requested-With"],
    )
