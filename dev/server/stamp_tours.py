"""Lets end-to-end tests do what an operator does with `byway import-stamp-tour`."""

from uuid import UUID

from fastapi import APIRouter

from byway.common.dependencies import SessionDependency
from byway.stamps import stamp_tours
from byway.stamps.schemas import StampTourDraft

router = APIRouter(prefix="/dev")


@router.post("/stamp-tours")
async def create_stamp_tour(draft: StampTourDraft, session: SessionDependency) -> UUID:
    return (await stamp_tours.create_stamp_tour(session, draft)).id
