"""Serves the web portal's production build. It has a prefix because API routes own /search and /notes."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PORTAL_PATH = "/app"
CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # pdf.js decodes some images with WebAssembly, and react-native-web writes styles at run time.
        "script-src 'self' 'wasm-unsafe-eval'",
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' data: blob:",
        "font-src 'self' data:",
        "connect-src 'self' blob:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
)
PORTAL_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-cache",
}


class PortalHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start" and scope["path"].startswith(PORTAL_PATH):
                MutableHeaders(scope=message).update(PORTAL_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


def serve_portal(app: FastAPI, portal_directory: Path) -> None:
    @app.get("/", include_in_schema=False)
    async def redirect_to_portal() -> RedirectResponse:
        return RedirectResponse(f"{PORTAL_PATH}/")

    app.frontend(PORTAL_PATH, directory=portal_directory, fallback="index.html")
    app.add_middleware(PortalHeadersMiddleware)
