"""Lists the operations and events of openapi.json, so that a test cannot leave one out."""

import json
from typing import NamedTuple

from deskline.export_openapi import OUTPUT_PATH

DOCUMENT = json.loads(OUTPUT_PATH.read_text())


class Operation(NamedTuple):
    id: str
    method: str
    path: str
    definition: dict


OPERATIONS = [
    Operation(definition["operationId"], method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def resolve_schema(schema):
    """Follows a reference. Of a union, it returns the first member."""
    schema = schema.get("anyOf", [schema])[0]
    name = schema.get("$ref", "").rpartition("/")[2]
    return DOCUMENT["components"]["schemas"].get(name, schema)


def get_event_schemas(union_name):
    """Returns the members of `ClientEvent` or `ServerEvent` by their type."""
    members = map(resolve_schema, DOCUMENT["components"]["schemas"][union_name]["anyOf"])
    return {member["properties"]["type"]["const"]: member for member in members}


def create_object(schema, values):
    """Fills the required properties. A KeyError names one that `values` still lacks."""
    return {name: values[name] for name in resolve_schema(schema).get("required", [])}


def create_request(operation, values):
    """Returns httpx's arguments for a well-formed request."""
    request = {"method": operation.method, "url": operation.path.format_map(values)}
    content = operation.definition.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        request["json"] = create_object(content["application/json"]["schema"], values)
    elif "multipart/form-data" in content:
        request["files"] = {"file": ("notes.txt", b"content")}
    return request
