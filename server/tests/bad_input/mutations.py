"""Replaces one value at a time of an accepted input with a value that is likely to break code."""

import json
from base64 import urlsafe_b64encode
from functools import reduce
from io import BytesIO
from zipfile import ZipFile

from PIL import Image

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
# Stands for the id of an existing record of another type.
UNRELATED_ID_PLACEHOLDER = "<unrelated uuid>"
MAX_TEXT_LENGTH = 5_000
DEEP_JSON = reduce(lambda inner, _: [inner], range(300), [])
NUMBERS = [-1, 0, 1_000, 2**31 - 1, 2**31, 2**63, -(10**30), 1e308, 1e-320, float("nan")]
TEXTS = ["", " ", "a\0b", "\ud800", "%_\\'\"&|:*(", "²๑", "a/b\r\n[c]?", "http://[", "9" * 30]
CURSOR_KEYS = [
    [None],
    [10**30],
    [2**31, UNKNOWN_ID],
    ["a\0b", UNKNOWN_ID],
    ["2027-01-01T00:00:00", UNKNOWN_ID],
    ["0001-01-01T00:00:00+23:59", UNKNOWN_ID],
    ["9999-12-31T23:59:59-23:59", UNKNOWN_ID],
    [0, 10**30, UNKNOWN_ID],
    {"a": 1},
    DEEP_JSON,
]
CURSORS = ["ก", "=", *(urlsafe_b64encode(json.dumps(key).encode()).decode() for key in CURSOR_KEYS)]


def build_picture():
    output = BytesIO()
    Image.linear_gradient("L").save(output, "PNG")
    return output.getvalue()


def build_archive(members):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


# A generated input holds a file's name, and the request sends this content.
FILE_CONTENTS = {
    "picture.png": build_picture(),
    "table.csv": "เลขประจำตัว,ชื่อ,นามสกุล,ชั้น,ห้อง\n04201,ธนกร,ใจดี,ม.2,1\n".encode(),
    "empty.txt": b"",
    "binary.csv": bytes(range(256)),
    "truncated.png": build_picture()[:100],
    "damaged.xlsx": build_archive({"xl/workbook.xml": "<"}),
    "damaged.docx": build_archive({"word/document.xml": "<"}),
}
VALUES_BY_FORMAT = {
    "uuid": [UNKNOWN_ID, UNRELATED_ID_PLACEHOLDER],
    "date": ["0001-01-01", "9999-12-31", "2000-01-01", "2200-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "2000-01-01T00:00:00Z",
        "2200-12-31T23:59:59Z",
        "2027-01-01T00:00:00",
    ],
    "binary": list(FILE_CONTENTS),
}


def list_replacements(name, schema, value):
    if name == "cursor":
        return CURSORS
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    if "enum" in schema:
        return schema["enum"]
    match schema.get("type"):
        case "string":
            return [*TEXTS, "ก" * min(schema.get("maxLength", MAX_TEXT_LENGTH), MAX_TEXT_LENGTH)]
        case "integer" | "number":
            return [*NUMBERS, *(schema[key] for key in ("minimum", "maximum") if key in schema)]
        case "boolean":
            return [not value]
        case "array":
            return [[], *([value * 2] if isinstance(value, list) else []), DEEP_JSON]
        case "null":
            return [None]
    return []


def iterate_mutations(schema, value, name=""):
    """Yield copies of `value` that differ from it in one position, which may have been absent."""
    for alternative in schema.get("anyOf", schema.get("oneOf", [])):
        yield from iterate_mutations(alternative, value, name)
    yield from list_replacements(name, schema, value)
    if isinstance(value, dict):
        properties = schema.get("properties") or {
            key: schema.get("additionalProperties") for key in value
        }
        for key, property_schema in properties.items():
            if isinstance(property_schema, dict):
                for mutation in iterate_mutations(property_schema, value.get(key), key):
                    yield {**value, key: mutation}
    elif "items" in schema:
        first_item, *other_items = value if isinstance(value, list) and value else [None]
        for mutation in iterate_mutations(schema["items"], first_item, name):
            yield [mutation, *other_items]
