from datetime import datetime
from enum import StrEnum
from typing import Annotated, ClassVar, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from rabiang.chat.models import ChatMessageKind, ConversationKind
from rabiang.core.curriculum import LearningArea
from rabiang.core.events import ServerEvent
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText, Title
from rabiang.files.schemas import FileRef
from rabiang.organisations.schemas import Member, Person

MAX_GROUP_SIZE = 500
MAX_MESSAGE_LENGTH = 5_000

MessageSequence = Annotated[int, Field(ge=1, lt=2**31)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_GROUP_SIZE)]


class ChatMessageHeader(ApiModel):
    sequence: int
    sender_id: UUID
    sender_name: str
    kind: ChatMessageKind
    is_video: bool
    is_missed: bool
    subject_name: str | None = Field(description="One of the people who were added or removed")
    subject_count: int | None


class ChatMessagePreview(ChatMessageHeader):
    """What the chats list and a reply's quotation show of a message."""

    text: str = Field(description="The start of the text, or the file's name")
    is_image: bool


class ChatMessage(ChatMessageHeader):
    id: UUID = Field(description="The `clientId` that it was sent with")
    conversation_id: UUID
    text: str
    file: FileRef | None
    reply_to: ChatMessagePreview | None
    sent_at: datetime


class ChatMessageQuery(PageQuery):
    search: SearchText = ""
    has_file: bool = False
    max_sequence: MessageSequence | None = None


class ConversationAction(StrEnum):
    RENAME = "rename"
    ADD_MEMBERS = "addMembers"
    REMOVE_MEMBERS = "removeMembers"
    LEAVE = "leave"
    BLOCK = "block"
    UNBLOCK = "unblock"
    DELETE_ANY_MESSAGE = "deleteAnyMessage"


class ConversationSummary(ApiModel):
    id: UUID
    kind: ConversationKind
    name: str = Field(description="The group's, the class's or the partner's name")
    partner: Person | None
    learning_area: LearningArea | None = Field(description="Set for a class's group")
    last_message: ChatMessagePreview | None
    last_activity_at: datetime
    unread_count: int = Field(description="Counted up to 100")
    is_muted: bool


class ConversationParticipant(Member):
    read_sequence: int
    is_blockable: bool


class ConversationDetail(ConversationSummary):
    external_id: str
    owner_id: UUID | None
    members: list[ConversationParticipant]
    contact_refusal: str | None = Field(description="The error code that a message would get")
    allowed_actions: list[ConversationAction]


class ConversationQuery(PageQuery):
    search: SearchText = ""


class ConversationCreate(ApiModel):
    """One other member and no name opens the pair's direct conversation, whatever `id` is."""

    id: UUID
    member_ids: MemberIds
    name: Title | None = None


class ConversationRename(ApiModel):
    name: Title


class ConversationMembersAdd(ApiModel):
    user_ids: MemberIds


class ConversationMute(ApiModel):
    is_muted: bool


class ConversationReadMark(ApiModel):
    sequence: MessageSequence


class UnreadChatSummary(ApiModel):
    count: int = Field(description="Unread messages in conversations that are not muted")
    conversation_names: list[str] = Field(description="Of the 3 most recently active")


class ChatMessageSend(ApiModel):
    client_id: UUID
    conversation_id: UUID
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH)
    ] = ""
    file_id: UUID | None = None
    reply_to_sequence: MessageSequence | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.file_id is None:
            raise ValueError("text or fileId is required")
        return self


class TypingSignal(ApiModel):
    conversation_id: UUID


class PresenceSignal(ApiModel):
    is_arrival: bool = Field(description="True after connecting or resuming, false on a heartbeat")


class OnlinePartners(ApiModel):
    user_ids: list[UUID]


class ChatMessageCreated(ServerEvent):
    event_name: ClassVar[str] = "message:new"

    conversation_id: UUID
    message: ChatMessage | None = Field(
        description="Null for a file, whose URL is signed for each member: fetch the history"
    )


class ChatMessageDeleted(ServerEvent):
    event_name: ClassVar[str] = "message:deleted"

    conversation_id: UUID


class ConversationChanged(ServerEvent):
    event_name: ClassVar[str] = "conversation:changed"

    conversation_id: UUID


class ConversationRead(ServerEvent):
    event_name: ClassVar[str] = "conversation:read"

    conversation_id: UUID
    user_id: UUID
    sequence: int


class MemberTyping(ServerEvent):
    event_name: ClassVar[str] = "typing"

    conversation_id: UUID
    user_id: UUID
    display_name: str


class PartnerArrived(ServerEvent):
    event_name: ClassVar[str] = "presence"

    user_id: UUID
