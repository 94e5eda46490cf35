"""The real application with fakes passed in, and the routes that only the dev server has."""

from datetime import UTC, datetime

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from byway.application import create_app
from byway.ports import Adapters
from byway.settings import Settings
from dev.server import logins, road_data, sent_messages, simulated_rides, stamp_tours
from dev.server.fakes import RecordingEmailSender, RecordingPushSender


def create_dev_app(settings: Settings) -> FastAPI:
    email_sender = RecordingEmailSender()
    push_sender = RecordingPushSender()
    app = create_app(settings, Adapters(email_sender, push_sender, lambda: datetime.now(UTC)))
    app.include_router(logins.router)
    app.include_router(road_data.router)
    app.include_router(stamp_tours.router)
    app.include_router(sent_messages.create_router(email_sender, push_sender))
    app.include_router(simulated_rides.create_router())
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
