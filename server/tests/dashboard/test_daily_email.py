from tests.support.cases import create_case, create_hearing
from tests.support.cheques import create_cheque
from tests.support.factories import create_lease, create_party
from tests.support.mail import list_mail

SETTINGS_PATH = "/me/notification-settings"


def list_texts(server, actor):
    return [mail["text"] for mail in list_mail(server, actor.email)]


def test_mail_lists_what_needs_action(server, owner):
    create_cheque(owner, "bounced", amount="1350.5")

    server.run_daily_tasks(owner)

    [text] = list_texts(server, owner)
    assert "Bounced cheques (1)\n- \u2068004127\u2069: KWD 1,350.500" in text


def test_mail_is_in_the_language_of_the_user(server, owner):
    owner.patch("/me", {"locale": "ar"})
    create_lease(owner, startDate="2026-01-01", endDate="2026-12-31")

    server.run_daily_tasks(owner)

    assert "عليه ٥٬٤٠٠٫٠٠٠ دينار كويتي" in list_texts(server, owner)[0]


def test_hearing_time_is_in_the_company_time_zone(server, owner):
    create_hearing(owner, create_case(owner), dateTime="2027-01-14T21:30:00Z")

    server.run_daily_tasks(owner)

    assert "15 Jan 2027, 12:30 AM" in list_texts(server, owner)[0]


def test_no_mail_without_action_items(server, owner):
    server.run_daily_tasks(owner)

    assert list_texts(server, owner) == []


def test_no_mail_before_seven_in_the_company_time_zone(server, owner, travel_to):
    create_cheque(owner)
    travel_to("2027-01-11T03:59Z")

    server.run_daily_tasks(owner)

    assert list_texts(server, owner) == []


def test_one_mail_each_day(server, owner, travel_to):
    create_cheque(owner)

    for time in ("2027-01-11T04:00Z", "2027-01-11T04:01Z", "2027-01-12T04:00Z"):
        travel_to(time)
        server.run_daily_tasks(owner)

    assert len(list_texts(server, owner)) == 2


def test_mail_leaves_out_screens_that_the_member_cannot_view(server, owner):
    member = server.add_member(owner, permissions={"cases": ["view"]})
    create_cheque(owner)
    create_hearing(owner, create_case(owner))

    server.run_daily_tasks(owner)

    [text] = list_texts(server, member)
    assert "004127" not in text


def test_unverified_address_gets_no_mail(server, owner):
    admin = server.add_member(owner, "admin", is_verified=False)
    create_cheque(owner)

    server.run_daily_tasks(owner)

    assert list_texts(server, admin) == []


def test_customer_gets_no_mail(server, owner):
    customer = server.add_member(owner, "customer", party_id=create_party(owner)["id"])
    create_cheque(owner)

    server.run_daily_tasks(owner)

    assert list_texts(server, customer) == []


def test_switch_starts_on(owner):
    assert owner.read(SETTINGS_PATH) == {"isDailyEmailEnabled": True}


def test_switch_stops_only_the_mail_of_its_user(server, owner):
    admin = server.add_member(owner, "admin")
    create_cheque(owner)

    owner.put(SETTINGS_PATH, {"isDailyEmailEnabled": False})
    server.run_daily_tasks(owner)

    assert [len(list_texts(server, actor)) for actor in (owner, admin)] == [0, 1]


def test_switch_can_be_turned_on_again(owner):
    owner.put(SETTINGS_PATH, {"isDailyEmailEnabled": False})

    owner.put(SETTINGS_PATH, {"isDailyEmailEnabled": True})

    assert owner.read(SETTINGS_PATH) == {"isDailyEmailEnabled": True}
