"""Writes openapi.json, with the error codes and Socket.IO payloads among its schemas."""

import json
from enum import StrEnum
from importlib import import_module
from pathlib import Path
from pkgutil import walk_packages
from typing import Any

from pydantic import Field, create_model

from rabiang.app import create_api
from rabiang.core.errors import CoreErrorCode
from rabiang.core.events import ServerEvent
from rabiang.core.schemas import ApiModel
from rabiang.domains import DOMAIN_NAMES, import_domain_modules
from rabiang.sockets import list_client_events

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def list_error_codes() -> list[str]:
    enums: list[type[StrEnum]] = [CoreErrorCode]
    enums += [
        value
        for module in import_domain_modules("errors")
        for value in vars(module).values()
        if isinstance(value, type) and issubclass(value, StrEnum)
    ]
    return sorted({code.value for enum in enums for code in enum})


def list_server_events() -> list[type[ServerEvent]]:
    for domain_name in DOMAIN_NAMES:
        package = import_module(f"rabiang.{domain_name}")
        for module in walk_packages(package.__path__, f"{package.__name__}."):
            import_module(module.name)
    return ServerEvent.__subclasses__()


def create_event_map(name: str, payload_by_event: dict[str, Any]) -> type[ApiModel]:
    """Return a model with one property per event name, which the app uses as a typed map."""
    fields: dict[str, Any] = {
        event_name: (payload, Field(alias=event_name))
        for event_name, payload in sorted(payload_by_event.items())
    }
    return create_model(name, __base__=ApiModel, **fields)


def build_openapi() -> dict[str, Any]:
    api = create_api()
    client_events = list_client_events()
    client_payloads = create_event_map(
        "ClientEventPayloads", {event.name: event.payload_model for event in client_events}
    )
    client_replies = create_event_map(
        "ClientEventReplies", {event.name: event.reply_model for event in client_events}
    )
    server_payloads = create_event_map(
        "ServerEventPayloads", {event.event_name: event for event in list_server_events()}
    )

    # FastAPI exports only the schemas that an operation uses, so a webhook entry carries them.
    @api.webhooks.post(
        "socket.io", response_model=client_replies, responses={202: {"model": server_payloads}}
    )
    def exchange_socket_events(payloads: client_payloads) -> None:  # type: ignore[valid-type]
        """Socket.IO events by name: sent by the client, acknowledged, and sent by the server."""

    document = api.openapi()
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"title": "ErrorCode", "type": "string", "enum": list_error_codes()}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document


def render_openapi() -> str:
    return json.dumps(build_openapi(), indent=1, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
