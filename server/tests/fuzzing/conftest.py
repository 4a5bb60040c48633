import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.server.databases import create_temporary_database
from dev.server.demo import load_demo_data
from dev.server.demo.accounts import DEMO_EMAILS, DEMO_PASSWORD
from dev.server.settings import load_dev_settings
from liwan.core.runtime import Runtime
from liwan.main import create_app
from tests.fuzzing.demo_company import DemoCompany


@pytest.fixture(scope="module")
def demo_company(server, tmp_path_factory):
    """A database of its own with the demo data, so that generated requests reach real records."""
    with create_temporary_database() as database_url:
        settings = load_dev_settings(
            database_url=database_url, storage_directory=tmp_path_factory.mktemp("storage")
        )
        server.call(load_demo_data, settings)
        app = create_app(Runtime(settings, notify_worker=lambda task_name: None))
        with TestClient(app) as client, psycopg.connect(database_url, autocommit=True) as database:
            company = DemoCompany(client, database)
            company.sign_in(DEMO_EMAILS["owner"], DEMO_PASSWORD)
            yield company
