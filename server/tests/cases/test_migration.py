from tests.support.migrations import INSERT_COMPANY, open_upgraded_database

INSERT_BOUNCES = """
INSERT INTO cheques (
    company_id, direction, number, bank, amount, due_date, status, purpose, deposit_date,
    bounce_date
)
SELECT id, 'in', number, 'NBK', 450, '2027-01-01', 'bounced', 'other', '2027-01-01', '2027-01-02'
FROM companies, unnest('{with case,without case}'::text[]) number;
INSERT INTO cases (company_id, title, status, cheque_id)
SELECT company_id, 'Claim', 'open', id FROM cheques WHERE number = 'with case'
"""


def test_reopened_bounce_with_a_case_is_resolved():
    with open_upgraded_database(
        "removed_customers_and_bounces", INSERT_COMPANY, INSERT_BOUNCES
    ) as connection:
        resolutions = dict(
            connection.execute("SELECT number, bounce_resolution FROM cheques").fetchall()
        )
    assert resolutions == {"with case": "case_opened", "without case": None}
