import uuid
from typing import Annotated

from pydantic import Field, StringConstraints

from liwan.companies.schemas import CompanyResponse, ScreenPermission
from liwan.core.countries import Locale
from liwan.core.permissions import MembershipStatus, Role
from liwan.core.schemas import Email, Identifier, Input, Name, NoNul, OptionalName, Schema

Password = Annotated[str, StringConstraints(min_length=1, max_length=200), NoNul]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200), NoNul]


class SignUpInput(Input):
    email: Email
    password: NewPassword
    display_name: OptionalName = None
    locale: Locale = "en"


class SignInInput(Input):
    email: Email
    password: Password


class SessionToken(Schema):
    token: str


class VerificationQuery(Schema):
    keep_recent_code: bool = Field(
        default=False, description="Send nothing if the last code lasts 5 more minutes."
    )


class CodeInput(Input):
    code: Identifier


class PasswordResetInput(Input):
    email: Email


class PasswordResetConfirmation(Input):
    email: Email
    code: Identifier
    password: NewPassword


class PasswordChange(Input):
    current_password: Password
    new_password: NewPassword


class EmailChange(Input):
    email: Email
    password: Password


class AccountDeletion(Input):
    password: Password


class UserUpdate(Input):
    display_name: Name | None = None
    locale: Locale | None = None


class OwnMembership(Schema):
    id: uuid.UUID
    company_id: uuid.UUID
    role: Role
    status: MembershipStatus
    is_supervisor: bool
    is_technician: bool
    party_id: uuid.UUID | None
    requires_email_verification: bool
    permissions: list[ScreenPermission]
    company: CompanyResponse


class CurrentUser(Schema):
    id: uuid.UUID
    email: str
    display_name: str
    locale: Locale
    is_email_verified: bool
    memberships: list[OwnMembership]
