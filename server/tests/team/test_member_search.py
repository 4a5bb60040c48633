from tests.support.server import PASSWORD


def test_search_follows_a_renamed_member(server, owner):
    member = server.add_member(owner)

    member.patch("/me", {"displayName": "نورة الكندري"})

    found = owner.list_items("/memberships", search="نوره")
    assert [item["id"] for item in found] == [member.membership_id]


def test_deleted_account_leaves_no_email_in_the_search_text(server, owner):
    member = server.add_member(owner)

    member.request("DELETE", "/me", {"password": PASSWORD})

    query = "SELECT search_text FROM memberships WHERE id = %s"
    row = server.database.execute(query, [member.membership_id]).fetchone()
    assert member.email not in row["search_text"]
