from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from readback.accounts.dependencies import get_user_session
from readback.database import get_current_time
from readback.dependencies import SessionDep
from readback.errors import UnavailableError
from readback.retrieval.schemas import SearchHit, SearchRequest
from readback.retrieval.search import SearchFilter, search_sections
from readback.retrieval.service import IndexProvider

router = APIRouter(tags=["search"], dependencies=[Depends(get_user_session)])


@router.get("/search")
def search_library(
    parameters: Annotated[SearchRequest, Query()], request: Request, session: SessionDep
) -> list[SearchHit]:
    """One hit for each section: named rules first, then exact phrases, then other matches."""
    index_provider: IndexProvider = request.app.state.index_provider
    index = index_provider.get_index(session)
    if index is None:
        raise UnavailableError("The search index is not ready.")
    search_filter = SearchFilter(get_current_time().date(), parameters.category, parameters.part)
    return search_sections(index, parameters.q, search_filter, parameters.limit, parameters.offset)
