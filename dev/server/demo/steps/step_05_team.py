from dev.server.demo.accounts import DEMO_EMAILS
from liwan.company_holidays.schemas import HolidayInput
from liwan.company_holidays.service import create_holiday, list_suggestions
from liwan.core.context import CompanyContext
from liwan.team.invitations import create_membership
from liwan.team.schemas import InvitationInput

INVITATIONS = [
    InvitationInput(email=DEMO_EMAILS["admin"], role="admin"),
    InvitationInput(email=DEMO_EMAILS["accountant"], role="member", permission_preset="accountant"),
    InvitationInput(email=DEMO_EMAILS["leasing"], role="member", permission_preset="leasing"),
    InvitationInput(email=DEMO_EMAILS["legal"], role="member", permission_preset="legal"),
    InvitationInput(
        email=DEMO_EMAILS["supervisor"],
        role="member",
        permission_preset="maintenance",
        is_supervisor=True,
    ),
    InvitationInput(
        email=DEMO_EMAILS["technician"],
        role="member",
        permission_preset="technician",
        is_technician=True,
    ),
    # This address has no account, so the invitation stays pending.
    InvitationInput(email="hessa@example.com", role="member"),
]


async def add_demo_data(context: CompanyContext) -> None:
    for invitation in INVITATIONS:
        await create_membership(context, invitation)
    for suggestion in await list_suggestions(context, context.today.year):
        await create_holiday(
            context, HolidayInput(**suggestion.model_dump(exclude={"is_estimated"}))
        )
