from liwan.core.countries import Locale
from liwan.core.permissions import Role
from liwan.mail.content import Mail, MailTable, isolate_text

TEXTS: dict[Locale, dict[str, str]] = {
    "en": {
        "subject": "Join {company} on Liwan",
        "introduction": "{inviter} invited you to {company}.",
        "sign_up": "Open the Liwan app and create an account with the address {email}.",
        "sign_in": "Sign in to the Liwan app as {email} and choose the company at the top.",
        "footnote": "If you did not expect this invitation, you can ignore it.",
        "role": "Role",
        "owner": "Owner",
        "admin": "Admin",
        "member": "Member",
        "customer": "Customer",
    },
    "ar": {
        "subject": "انضم إلى {company} على ليوان",
        "introduction": "وصلتك دعوة من {inviter} للانضمام إلى {company}.",
        "sign_up": "افتح تطبيق ليوان وأنشئ حسابًا بالبريد الإلكتروني {email}.",
        "sign_in": "سجّل الدخول إلى تطبيق ليوان بالبريد {email} واختر الشركة من أعلى الشاشة.",
        "footnote": "إن لم تكن تتوقع هذه الدعوة فيمكنك تجاهلها.",
        "role": "الدور",
        "owner": "مالك الحساب",
        "admin": "مسؤول",
        "member": "عضو",
        "customer": "عميل",
    },
}


def build_invitation_mail(
    locale: Locale,
    *,
    company_name: str,
    inviter_name: str,
    email: str,
    role: Role,
    has_account: bool,
) -> Mail:
    texts = TEXTS[locale]
    return Mail(
        subject=texts["subject"].format(company=company_name),
        paragraphs=[
            texts["introduction"].format(inviter=isolate_text(inviter_name), company=company_name),
            texts["sign_in" if has_account else "sign_up"].format(email=isolate_text(email)),
        ],
        tables=[MailTable([(texts["role"], texts[role])])],
        footnote=texts["footnote"],
    )
