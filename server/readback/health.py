from typing import Literal

from fastapi import APIRouter, Request

from readback.dependencies import SessionDep
from readback.errors import UnavailableError
from readback.retrieval.service import IndexProvider
from readback.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthOut(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(request: Request, session: SessionDep) -> HealthOut:
    index_provider: IndexProvider = request.app.state.index_provider
    if index_provider.get_index(session) is None:
        raise UnavailableError("The search index is not built. Run `readback migrate`.")
    return HealthOut()
