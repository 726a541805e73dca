"""Downloads the publication history and books from EASA's site."""

import hashlib
import time
from collections.abc import Iterator
from pathlib import Path

import httpx

from readback.ingestion.history import Publication, parse_history
from readback.ingestion.limits import MAX_BOOK_BYTES, MAX_HISTORY_BYTES
from readback.settings import EnvironmentSettings

HISTORY_PATH = "/gcs/files/publication-history.xml"
USER_AGENT = "Readback (reader for the Easy Access Rules; daily check for new editions)"
READ_TIMEOUT_SECONDS = 120
DOWNLOAD_TIMEOUT_SECONDS = 600
PDF_SIGNATURE = b"%PDF-"


class EasaSettings(EnvironmentSettings):
    easa_url: str = "https://www.easa.europa.eu"


class DownloadError(Exception):
    """A file could not be downloaded intact."""


class EasaClient:
    def __init__(self, base_url: str, max_book_bytes: int = MAX_BOOK_BYTES) -> None:
        self._max_book_bytes = max_book_bytes
        self._client = httpx.Client(
            base_url=base_url,
            headers={"User-Agent": USER_AGENT},
            timeout=READ_TIMEOUT_SECONDS,
            follow_redirects=True,
            # The hook also runs before each redirected request.
            event_hooks={"request": [self._require_configured_origin]},
        )

    def fetch_history(self) -> list[Publication]:
        return parse_history(b"".join(self._stream_file(HISTORY_PATH, MAX_HISTORY_BYTES)))

    def download_book(self, publication: Publication, output_path: Path) -> None:
        digest = hashlib.md5(usedforsecurity=False)
        with output_path.open("w+b") as output_file:
            for chunk in self._stream_file(publication.link, self._max_book_bytes):
                digest.update(chunk)
                output_file.write(chunk)
            output_file.seek(0)
            if output_file.read(len(PDF_SIGNATURE)) != PDF_SIGNATURE:
                raise DownloadError("The download is not a PDF; it may be a challenge page.")
        if digest.hexdigest() != publication.md5:
            raise DownloadError(
                f"The download has MD5 {digest.hexdigest()}; the history lists '{publication.md5}'."
            )

    def _stream_file(self, link: str, max_bytes: int) -> Iterator[bytes]:
        deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
        byte_count = 0
        try:
            with self._client.stream("GET", link) as response:
                if not response.is_success:
                    raise DownloadError(f"GET {link} returned HTTP {response.status_code}.")
                for chunk in response.iter_bytes():
                    byte_count += len(chunk)
                    if byte_count > max_bytes:
                        raise DownloadError(f"{link} exceeds the limit of {max_bytes:,} bytes.")
                    if time.monotonic() > deadline:
                        raise DownloadError(f"GET {link} took over {DOWNLOAD_TIMEOUT_SECONDS} s.")
                    yield chunk
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise DownloadError(f"GET {link} failed: {error!r}") from error

    def _require_configured_origin(self, request: httpx.Request) -> None:
        base_url = self._client.base_url
        if (request.url.scheme, request.url.netloc) != (base_url.scheme, base_url.netloc):
            raise DownloadError(f"{request.url} is outside the configured site, {base_url}.")
