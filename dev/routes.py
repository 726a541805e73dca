"""The /dev routes. They answer loopback clients only, since the outbox signs anyone in."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request

from dev.faults import Faults
from dev.library import publish_next_edition
from readback.errors import InvalidRequestError, NotFoundError
from readback.ingestion.parsing import BookError
from readback.jobs import Job
from readback.schemas import ApiModel


class OutboxEntry(ApiModel):
    code: str


class PublishedEdition(ApiModel):
    label: str


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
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
