"""Builds spreadsheet files and imports them through the API."""

import csv
import io

from openpyxl import Workbook

from tests.support.actor import get_success_body

LEASE_HEADER = ["Building", "Floor", "Unit", "Tenant", "Phone", "Start date", "End date", "Amount"]
LEASE = ["برج السالمية", "3", "302", "مؤسسة الأمل", "55501234", "03/04/2026", "02/04/2027", "5400"]


def build_lease(**cells):
    """Return LEASE with the cells that are named like its headings, such as `start_date`."""
    keys = [heading.lower().replace(" ", "_") for heading in LEASE_HEADER]
    return list((dict(zip(keys, LEASE, strict=True)) | cells).values())


def build_csv(rows, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(*sheets, number_formats=None):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        for reference, number_format in (number_formats or {}).items():
            sheet[reference].number_format = number_format
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_import(actor, kind, content, dry_run=False):
    content = content if isinstance(content, bytes) else build_csv(content)
    data = {"kind": kind, "dryRun": str(dry_run).lower()}
    return actor.post("/imports", data=data, files={"file": ("sheet", content)})


def import_file(actor, kind, content, dry_run=False):
    """Import bytes, or rows as CSV, and return the result."""
    return get_success_body(post_import(actor, kind, content, dry_run))


def list_errors(result):
    return [(error["rowNumber"], error["columnName"], error["code"]) for error in result["errors"]]


def count_created(result):
    return {item["entity"]: item["count"] for item in result["createdCounts"]}


def list_leases(actor):
    names = ("buildingName", "unitCode", "tenantName", "startDate", "endDate", "amount")
    return [tuple(item[name] for name in names) for item in actor.list_items("/contracts")]
