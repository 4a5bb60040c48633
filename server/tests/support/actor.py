"""An HTTP client that acts as one user in one company."""

from dataclasses import dataclass, replace

from fastapi.testclient import TestClient


@dataclass(frozen=True)
class Actor:
    client: TestClient
    token: str
    user_id: str
    email: str
    company_id: str | None = None
    membership_id: str | None = None

    @property
    def headers(self):
        headers = {"Authorization": f"Bearer {self.token}", "X-Client-Source": "mobile"}
        return headers | ({"X-Company-Id": self.company_id} if self.company_id else {})

    def switch_company(self, company_id):
        return replace(self, company_id=company_id)

    def request(self, method, path, json=None, *, headers=None, **options):
        all_headers = self.headers | (headers or {})
        return self.client.request(method, path, json=json, headers=all_headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params or None)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json, **options)

    def put(self, path, json):
        return self.request("PUT", path, json)

    def patch(self, path, json):
        return self.request("PATCH", path, json)

    def delete(self, path):
        return self.request("DELETE", path)

    def read(self, path, **params):
        """GET `path`, require success and return the body."""
        return get_success_body(self.get(path, **params))

    def list_items(self, path, **params):
        return self.read(path, **params)["items"]

    def create(self, path, json=None):
        """POST to `path`, require success and return the body."""
        return get_success_body(self.post(path, json))


def get_success_body(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    assert response.is_client_error, response.text
    return {error["field"]: error["code"] for error in response.json()["fields"]}
