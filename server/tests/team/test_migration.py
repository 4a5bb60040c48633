from tests.support.migrations import open_upgraded_database

INSERT_MEMBERSHIPS = """
INSERT INTO users (email, password_hash, display_name, locale)
VALUES ('noura@example.com', '', 'نورة', 'ar');
INSERT INTO companies (
    name_ar, name_en, country, currency, time_zone, weekend_days, default_locale, created_by
) SELECT 'خور', 'Khor', 'AE', 'AED', 'Asia/Dubai', '{6,7}', 'en', id FROM users;
INSERT INTO memberships (
    company_id, user_id, invite_email, role, status, is_supervisor, is_technician
)
SELECT id, created_by, NULL, 'owner', 'active', true, false FROM companies
UNION ALL SELECT id, NULL, 'dana@example.com', 'admin', 'invited', false, false FROM companies
"""


def test_existing_memberships_get_their_search_text():
    with open_upgraded_database("membership_keys", INSERT_MEMBERSHIPS) as connection:
        rows = connection.execute(
            "SELECT search_text FROM memberships ORDER BY sort_key"
        ).fetchall()
    assert rows == [("dana@example.com",), ("نوره noura@example.com",)]
