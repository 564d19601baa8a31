"""The operations and socket events of the OpenAPI document, and inputs that match their schemas."""

from dataclasses import dataclass

from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis_jsonschema import from_schema

from rabiang.export_openapi import build_openapi
from rabiang.sockets import list_client_events

SOCKET_METHOD = "EMIT"
UUID_PLACEHOLDER = "<uuid>"
MAX_GENERATED_ITEM_COUNT = 3
# Values that a handler is likely to accept. The mutations supply the extreme ones.
EXAMPLES_BY_FORMAT = {
    "uuid": [UUID_PLACEHOLDER],
    "email": ["somsri@example.com"],
    "date": ["2027-01-04", "2027-02-01"],
    "date-time": ["2099-02-01T09:00:00Z", "2027-01-04T09:00:00+07:00"],
    "binary": ["picture.png", "table.csv"],
}


@dataclass(frozen=True, eq=False)
class Operation:
    name: str
    method: str
    path: str
    # An object schema with the properties `path`, `query` and, optionally, `body`.
    input_schema: dict
    is_multipart: bool = False


def resolve_schema(node, schemas):
    """Inline each reference, forbid undeclared properties and keep arrays short."""
    if isinstance(node, list):
        return [resolve_schema(item, schemas) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return resolve_schema(schemas[node["$ref"].rpartition("/")[2]], schemas)
    schema = {key: resolve_schema(value, schemas) for key, value in node.items()}
    if "properties" in schema:
        schema["additionalProperties"] = False
    if schema.get("type") == "string" and schema.get("format") in EXAMPLES_BY_FORMAT:
        schema["enum"] = EXAMPLES_BY_FORMAT[schema["format"]]
    if schema.get("type") == "array":
        max_item_count = max(schema.get("minItems", 0), MAX_GENERATED_ITEM_COUNT)
        schema["maxItems"] = min(schema.get("maxItems", max_item_count), max_item_count)
    return schema


def build_object_schema(properties, required_names):
    return {"type": "object", "properties": properties, "required": list(required_names)}


def build_input_schema(parameters, body_schema):
    properties = {"body": body_schema} if body_schema else {}
    for location in ("path", "query"):
        located = [parameter for parameter in parameters if parameter["in"] == location]
        properties[location] = build_object_schema(
            {parameter["name"]: parameter["schema"] for parameter in located},
            (parameter["name"] for parameter in located if parameter["required"]),
        )
    return build_object_schema(properties, properties)


def list_operations():
    document = build_openapi()
    schemas = document["components"]["schemas"]
    operations = []
    for path, definitions in document["paths"].items():
        for method, definition in definitions.items():
            content = definition.get("requestBody", {}).get("content", {})
            body_schema = next((media["schema"] for media in content.values()), None)
            input_schema = build_input_schema(definition.get("parameters", []), body_schema)
            operations.append(
                Operation(
                    definition["operationId"],
                    method.upper(),
                    path,
                    resolve_schema(input_schema, schemas),
                    is_multipart="multipart/form-data" in content,
                )
            )
    payload_schemas = schemas["ClientEventPayloads"]["properties"]
    for event in list_client_events():
        input_schema = resolve_schema(build_input_schema([], payload_schemas[event.name]), schemas)
        operations.append(Operation(event.name, SOCKET_METHOD, event.name, input_schema))
    return operations


def generate_inputs(operation, example_count, random_seed):
    """Return inputs that match the schema, simplest first. Each id is `UUID_PLACEHOLDER`."""
    inputs = []

    @seed(random_seed)
    @settings(
        max_examples=example_count,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(from_schema(operation.input_schema))
    def collect_input(generated_input):
        inputs.append(generated_input)

    collect_input()
    return inputs
