"""Routes that list what the fake senders have recorded, newest last."""

from fastapi import APIRouter

from byway.ports import Email
from dev.server.fakes import RecordedPush, RecordingEmailSender, RecordingPushSender


def create_router(
    email_sender: RecordingEmailSender, push_sender: RecordingPushSender
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/emails")
    async def list_emails(to: str) -> list[Email]:
        return [email for email in email_sender.emails if email.to == to.strip().lower()]

    @router.get("/pushes")
    async def list_pushes() -> list[RecordedPush]:
        return push_sender.pushes

    return router
