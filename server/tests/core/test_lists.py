import pytest

from liwan.core.lists import select_page
from tests.support.factories import create_party
from tests.support.maintenance import add_tenant, create_request, list_ids


@pytest.mark.parametrize(
    "path",
    [
        "/audit-events",
        "/cheques",
        "/contracts",
        "/journal-entries",
        "/parties",
        "/receipts",
        "/requests",
    ],
)
def test_another_company_and_search_reuse_the_statement(owner, other_owner, path):
    owner.read(path, search="dana")
    miss_count = select_page.cache_info().misses

    other_owner.read(path, search="zubair")

    assert select_page.cache_info().misses == miss_count


def test_cached_statement_takes_the_new_filter_value(owner):
    create_party(owner, kind="company")
    person = create_party(owner, kind="person")
    owner.read("/parties", kind="company")

    assert list_ids(owner, "/parties", kind="person") == [person["id"]]


def test_cached_statement_takes_the_new_customer(server, owner):
    first_tenant, second_tenant = add_tenant(server, owner), add_tenant(server, owner)
    create_request(first_tenant.actor, first_tenant.unit_id)
    expected = create_request(second_tenant.actor, second_tenant.unit_id)
    first_tenant.actor.read("/requests")

    assert list_ids(second_tenant.actor, "/requests") == [expected["id"]]
