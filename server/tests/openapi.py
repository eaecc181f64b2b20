"""Reads the operations and their input fields from openapi.json."""

import json

from app.migrations import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = {
    (method, path): operation
    for path, methods in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in methods.items()
}


def list_schema_locations(schema, location):
    if reference := schema.get("$ref"):
        schema = OPENAPI_DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]
    yield location
    for variant in schema.get("anyOf", []):
        yield from list_schema_locations(variant, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from list_schema_locations(property_schema, (*location, name))
    if "items" in schema:
        yield from list_schema_locations(schema["items"], (*location, 0))


def get_body_contents(operation):
    """Map each media type of the request body to its description."""
    return operation.get("requestBody", {}).get("content", {})


def list_input_locations(operation):
    """List key paths such as ("query", "cursor") and ("body", "changes", "words", 0, "id")."""
    locations = [(item["in"], item["name"]) for item in operation.get("parameters", [])]
    for content in get_body_contents(operation).values():
        locations.extend(list_schema_locations(content["schema"], ("body",)))
    return [location for location in dict.fromkeys(locations) if location != ("body",)]
