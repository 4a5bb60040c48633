"""Prints the OpenAPI document: `python -m liwan.openapi`."""

import json

from liwan.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2, ensure_ascii=False))
