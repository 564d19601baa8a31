from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, field_validator, model_validator

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, ShortText, Title
from rabiang.files.schemas import FileRef
from rabiang.forms.models import FormResponseStatus
from rabiang.organisations.schemas import Person

MAX_FIELD_COUNT = 50
SIGNATURE_WIDTH = 600
SIGNATURE_HEIGHT = 300
MAX_SIGNATURE_POINT_COUNT = 10_000

NumberLimit = Annotated[float, Field(ge=-1e12, le=1e12)]


class FormFieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    CHOICE = "choice"
    DATE = "date"
    SIGNATURE = "signature"


class FormTemplateField(ApiModel):
    # One OpenAPI schema for requests and responses, because the builder edits what it has read.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    id: UUID
    label: Title
    type: FormFieldType
    required: bool
    options: list[Title] = Field(max_length=30)
    minimum: NumberLimit | None = None
    maximum: NumberLimit | None = None

    @model_validator(mode="after")
    def check_options(self) -> Self:
        if (self.type is FormFieldType.CHOICE) != bool(self.options):
            raise ValueError("options must be non-empty exactly when type=choice")
        if len(set(self.options)) < len(self.options):
            raise ValueError("options must be distinct")
        return self

    @model_validator(mode="after")
    def check_limits(self) -> Self:
        limits = [limit for limit in (self.minimum, self.maximum) if limit is not None]
        if limits and self.type is not FormFieldType.NUMBER:
            raise ValueError("minimum and maximum require type=number")
        if limits != sorted(limits):
            raise ValueError(f"minimum={self.minimum} exceeds maximum={self.maximum}")
        return self


class FormTemplateSave(ApiModel):
    title: Title
    description: ShortText = ""
    approver_id: UUID | None = None
    fields: list[FormTemplateField] = Field(min_length=1, max_length=MAX_FIELD_COUNT)

    @field_validator("fields")
    @classmethod
    def check_fields(cls, fields: list[FormTemplateField]) -> list[FormTemplateField]:
        if len({field.id for field in fields}) < len(fields):
            raise ValueError("field ids must be distinct")
        if sum(field.type is FormFieldType.SIGNATURE for field in fields) > 1:
            raise ValueError("at most one field may have type=signature")
        return fields


class FormTemplateDetail(ApiModel):
    id: UUID
    title: str
    description: str
    fields: list[FormTemplateField]
    version: int
    approver: Person = Field(description="The chosen approver, or else the form's creator")
    recipient_name: str = Field(description="Who would decide the caller's own response")
    is_editable: bool
    are_responses_visible: bool


class SignaturePoint(ApiModel):
    x: float = Field(ge=0, le=SIGNATURE_WIDTH)
    y: float = Field(ge=0, le=SIGNATURE_HEIGHT)


SignatureStroke = Annotated[list[SignaturePoint], Field(min_length=1)]


class FormResponseCreate(ApiModel):
    id: UUID
    version: int = Field(description="The version of the form that the user saw")
    values: dict[str, ShortText] = Field(max_length=MAX_FIELD_COUNT, description="By field id")
    signature_strokes: list[SignatureStroke] = Field(default=[], max_length=500)

    @field_validator("signature_strokes")
    @classmethod
    def check_point_count(cls, strokes: list[SignatureStroke]) -> list[SignatureStroke]:
        if (point_count := sum(map(len, strokes))) > MAX_SIGNATURE_POINT_COUNT:
            raise ValueError(f"point_count={point_count} exceeds {MAX_SIGNATURE_POINT_COUNT}")
        return strokes


class FormResponseQuery(PageQuery):
    template_id: UUID | None = Field(
        default=None, description="Default: the caller's own responses"
    )


class FormResponseDecision(ApiModel):
    is_approved: bool
    comment: ShortText = ""


class FormResponseAction(StrEnum):
    DECIDE = "decide"
    WITHDRAW = "withdraw"


class FormAnswerPreview(ApiModel):
    label: str
    type: FormFieldType
    value: str = Field(description="The start of the answer")


class FormResponseSummary(ApiModel):
    id: UUID
    title: str
    person: Person
    status: FormResponseStatus
    submitted_at: datetime
    answer_previews: list[FormAnswerPreview] = Field(description="The first answers, in order")


class FormResponseDetail(FormResponseSummary):
    description: str
    fields: list[FormTemplateField]
    values: dict[str, str]
    signature: FileRef | None
    approver: Person = Field(description="Who decided, or else who it was routed to")
    decided_at: datetime | None
    decision_comment: str
    allowed_actions: list[FormResponseAction]
