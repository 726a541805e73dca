"""Print the OpenAPI file: `python -m readback.openapi > server/openapi.json`."""

import json

from readback.app import create_api


def format_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2)


if __name__ == "__main__":
    print(format_openapi())
