"""The push service interface, and its implementation on Expo's HTTP API."""

import time
from collections.abc import Sequence
from typing import Literal, Protocol, TypeVar

import httpx
from pydantic import AliasPath, BaseModel, Field, SecretStr, ValidationError

from readback.settings import EnvironmentSettings

MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000
MAX_MESSAGES_PER_SECOND = 600
REQUEST_TIMEOUT_SECONDS = 30

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class ExpoSettings(EnvironmentSettings):
    expo_url: str = "https://exp.host"
    expo_access_token: SecretStr | None = None


class PushMessage(BaseModel):
    to: str
    title: str
    body: str
    data: dict[str, str]
    ttl: int
    channel_id: str = Field(serialization_alias="channelId")


class PushReceipt(BaseModel):
    status: Literal["ok", "error"] = "ok"
    error_code: str | None = Field(default=None, validation_alias=AliasPath("details", "error"))


class PushTicket(PushReceipt):
    id: str | None = None


class PushUnavailableError(Exception):
    """The request failed for a reason that does not depend on its messages."""


class PushRejectedError(Exception):
    """The service rejected the whole request because of at least one of its messages."""


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        """Return one ticket per message, in order, for up to MAX_MESSAGES_PER_REQUEST messages."""

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushReceipt]:
        """Return the receipts that exist, for up to MAX_RECEIPTS_PER_REQUEST tickets."""


class _TicketResponse(BaseModel):
    data: list[PushTicket]


class _ReceiptResponse(BaseModel):
    data: dict[str, PushReceipt]


class ExpoPushSender:
    def __init__(self, base_url: str, access_token: SecretStr | None = None) -> None:
        self._client = httpx.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {access_token.get_secret_value()}"} if access_token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        time.sleep(len(messages) / MAX_MESSAGES_PER_SECOND)
        body = [message.model_dump(by_alias=True) for message in messages]
        tickets = self._post_json("/--/api/v2/push/send", body, _TicketResponse).data
        if len(tickets) != len(messages):
            raise PushUnavailableError(f"{len(tickets)} tickets for {len(messages)} messages")
        return tickets

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushReceipt]:
        body = {"ids": list(ticket_ids)}
        return self._post_json("/--/api/v2/push/getReceipts", body, _ReceiptResponse).data

    def _post_json(self, path: str, body: object, response_type: type[ResponseT]) -> ResponseT:
        # Errors omit the response body, because it can contain push tokens.
        try:
            response = self._client.post(path, json=body)
        except httpx.HTTPError as error:
            raise PushUnavailableError(f"POST {path} failed: {error!r}") from error
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise PushRejectedError(f"POST {path} returned HTTP 400")
        if not response.is_success:
            raise PushUnavailableError(f"POST {path} returned HTTP {response.status_code}")
        try:
            return response_type.model_validate_json(response.content)
        except ValidationError:
            raise PushUnavailableError(f"POST {path} returned an unexpected body") from None
