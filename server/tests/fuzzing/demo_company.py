"""Sends generated requests as the owner of a demo company, with the ids of its real records."""

import json
import os
import re
import zlib
from urllib.parse import quote, urlencode

from pydantic.alias_generators import to_snake

from liwan.core.models import Base
from tests.fuzzing.mutations import encode_text

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
UUID_PATTERN = re.compile(r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")


def find_referenced_table(field_name):
    """Return the table that a field such as `unitId` or `partyIds` points at, if any does."""
    column_name = to_snake(field_name).removesuffix("s")
    for table in Base.metadata.tables.values():
        if column_name in table.columns:
            for key in table.columns[column_name].foreign_keys:
                if key.column.name == "id" and "company_id" in key.column.table.columns:
                    return key.column.table.name
    return None


def encode_query(query):
    lists = {name: value if isinstance(value, list) else [value] for name, value in query.items()}
    return urlencode(
        [(name, encode_text(v)) for name, values in lists.items() for v in values if v is not None]
    )


class DemoCompany:
    def __init__(self, client, database):
        self.client = client
        self.database = database
        self.credentials = None
        self.company_id = None
        self.membership_id = None
        self.headers = {}

    def sign_in(self, email, password):
        self.credentials = (email, password)
        self.database.execute("DELETE FROM rate_limit_windows")
        body = {"email": email, "password": password}
        token = self.client.post("/auth/login", json=body).json()["token"]
        self.headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
        user = self.client.get("/me", headers=self.headers).json()
        self.company_id = user["memberships"][0]["companyId"]
        self.membership_id = user["memberships"][0]["id"]
        self.headers["X-Company-Id"] = self.company_id

    def restore_membership(self):
        self.database.execute(
            "UPDATE memberships SET role = 'owner', status = 'active', party_id = NULL, "
            "is_supervisor = true, is_technician = false WHERE id = %s",
            [self.membership_id],
        )

    def choose_id(self, table_name, generated_id):
        """Map `generated_id` to a record. A tenth stay unknown, and a tenth are foreign."""
        number = zlib.crc32(generated_id.encode())
        if table_name == "companies":
            return self.company_id
        if table_name not in Base.metadata.tables or number % 10 == 0:
            return generated_id
        operator = "<>" if number % 10 == 1 else "="
        rows = self.database.execute(
            f"SELECT id FROM {table_name} WHERE company_id {operator} %s ORDER BY created_at",
            [self.company_id],
        ).fetchall()
        return str(rows[number // 10 % len(rows)][0]) if rows else generated_id

    def replace_ids(self, value, field_name=""):
        match value:
            case dict():
                return {name: self.replace_ids(item, name) for name, item in value.items()}
            case list():
                return [self.replace_ids(item, field_name) for item in value]
            case str() if UUID_PATTERN.fullmatch(value):
                return self.choose_id(find_referenced_table(field_name), value)
            case _:
                return value

    def send(self, method, path, path_parameters, query, body):
        table_name = path.split("/")[1].replace("-", "_")
        for name, value in path_parameters.items():
            is_id = isinstance(value, str) and UUID_PATTERN.fullmatch(value)
            text = (
                self.choose_id(table_name, value) if is_id else quote(encode_text(value), safe="")
            )
            path = path.replace(f"{{{name}}}", text)
        response = self.client.request(
            method,
            f"{path}?{encode_query(self.replace_ids(query))}",
            content=None if body is None else json.dumps(self.replace_ids(body)),
            headers=self.headers,
        )
        if table_name == "memberships":
            self.restore_membership()
        if response.status_code == 401:
            self.sign_in(*self.credentials)
        return response
