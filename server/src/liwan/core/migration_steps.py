"""Steps that every migration of a company table repeats. Released migrations depend on them."""

from collections.abc import Sequence

from alembic import op

from liwan.core.database import APPLICATION_ROLE


def isolate_table(table_name: str, column_name: str = "company_id") -> None:
    """Give the application role the rows of `table_name` that belong to the active company."""
    op.execute(f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table_name} TO {APPLICATION_ROLE}")
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(
        f"CREATE POLICY company_isolation ON {table_name} TO {APPLICATION_ROLE} USING ("
        f"{column_name} = (SELECT nullif(current_setting('liwan.company_id', true), '')::uuid))"
    )
    if column_name == "company_id":
        # One prepared plan serves all companies. Planned for the average company, which is small,
        # it would sort all rows of a large one for each page.
        op.execute(f"ALTER TABLE {table_name} ALTER company_id SET (n_distinct = 20)")


def audit_table(
    table_name: str,
    entity: str,
    *,
    label_column: str = "",
    parent_column: str = "",
    ignored_columns: Sequence[str] = (),
) -> None:
    """Write an audit event for each insert, update and delete of `table_name`.

    `label_column` names the record in the log, and `parent_column` points at the record whose
    history also shows the event. `ignored_columns` are derived or secret, and stay out of it.
    """
    arguments = ", ".join(f"'{a}'" for a in (entity, label_column, parent_column, *ignored_columns))
    op.execute(
        f"CREATE OR REPLACE TRIGGER write_audit_event AFTER INSERT OR UPDATE OR DELETE "
        f"ON {table_name} FOR EACH ROW EXECUTE FUNCTION write_audit_event({arguments})"
    )
