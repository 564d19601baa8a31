from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from rabiang.core.schemas import ApiModel
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

Payload = TypeVar("Payload", bound=ApiModel)
Reply = TypeVar("Reply", bound=ApiModel | None)


@dataclass(frozen=True, slots=True)
class SocketRequest:
    uow: UnitOfWork
    caller: Caller
    socket_id: str


@dataclass(frozen=True)
class ClientEvent(Generic[Payload, Reply]):
    """An event that the app emits. A domain lists these as `CLIENT_EVENTS` in `socket_handlers`."""

    name: str
    payload_model: type[Payload]
    reply_model: type[Reply] | None
    handle: Callable[[SocketRequest, Payload], Awaitable[Reply]]
