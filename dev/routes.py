"""The /dev routes. They answer loopback clients only, since the outbox signs anyone in."""

from ipaddress import ip_address
from urllib.parse import urlsplit

from fastapi import APIRouter, Depends, Request

from dev.faults import Faults
from dev.library import publish_next_edition
from readback.errors import InvalidRequestError, NotFoundError
from readback.ingestion.parsing import BookError
from readback.jobs import Job
from readback.schemas import ApiModel

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


class OutboxEntry(ApiModel):
    code: str


class PublishedEdition(ApiModel):
    label: str


async def require_loopback_client(request: Request) -> None:
    # A page of another site would reach these routes through the developer's own browser.
    origin_host = urlsplit(request.headers.get("Origin", "http://localhost")).hostname
    is_loopback = request.client is not None and ip_address(request.client.host).is_loopback
    if not is_loopback or origin_host not in LOOPBACK_HOSTS:
        raise NotFoundError("The /dev routes answer loopback clients only.")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False)


@router.get("/outbox")
async def get_last_code(email: str, request: Request) -> OutboxEntry:
    code = request.app.state.mailer.codes_by_email.get(email.strip().lower())
    if code is None:
        raise NotFoundError("No code was sent to this address.")
    return OutboxEntry(code=code)


@router.put("/faults")
async def set_faults(faults: Faults, request: Request) -> Faults:
    """Replace all switches; `{}` turns every one off."""
    request.app.state.fault_switches.faults = faults
    return faults


@router.post("/editions")
def publish_edition(request: Request) -> PublishedEdition:
    state = request.app.state
    try:
        label = publish_next_edition(state.session_factory, state.settings)
    except BookError as error:
        raise InvalidRequestError(str(error)) from error
    state.job_queue.enqueue(Job.SEND_NOTIFICATIONS)
    return PublishedEdition(label=label)
