from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from byway.api import api_router
from byway.common.body_limits import MAX_BODY_BYTES, BodyLimitMiddleware
from byway.common.error_handlers import register_error_handlers
from byway.common.logs import RequestLogMiddleware
from byway.ports import Adapters
from byway.realtime.compression import FastDeflateProtocol
from byway.resources import open_resources
from byway.settings import Settings

GRACEFUL_SHUTDOWN_TIMEOUT_S = 10


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    # Encloses the lifespans of the routers, which read app.state.resources.
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(
            settings, adapters, query_timeout_s=settings.api_query_timeout_s
        ) as resources:
            app.state.resources = resources
            yield

    app = FastAPI(lifespan=lifespan, openapi_url=None)
    app.include_router(api_router)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    return app


def create_http_server(app: FastAPI, *, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        ws=FastDeflateProtocol,
        ws_max_size=MAX_BODY_BYTES,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
    )
    return uvicorn.Server(config)
