from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from rabiang.classwork import router as classwork_routes
from rabiang.core import router as system_routes
from rabiang.core.error_handlers import register_error_handlers
from rabiang.core.errors import ErrorResponse
from rabiang.core.rate_limits import RateLimitMiddleware
from rabiang.core.request_log import RequestLogMiddleware
from rabiang.core.runtime import Adapters, Runtime
from rabiang.core.settings import Settings
from rabiang.domains import import_domain_modules
from rabiang.exams.routes import attempts as attempt_routes
from rabiang.files.body_limit import BodyLimitMiddleware
from rabiang.sockets import register_socket_handlers


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.runtime.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Rabiang",
        version="0.1.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused"}},
    )
    # Routes are tried in order, so the most frequent come first.
    modules = [attempt_routes, classwork_routes, system_routes, *import_domain_modules("router")]
    for module in dict.fromkeys(modules):
        api.include_router(module.router)
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters)
    app = create_api()
    app.state.runtime = runtime
    register_error_handlers(app)
    register_socket_handlers(runtime)
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server))
    app.add_middleware(BodyLimitMiddleware, runtime=runtime)
    app.add_middleware(RateLimitMiddleware, runtime=runtime)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app
