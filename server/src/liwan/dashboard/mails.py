"""The wording of the daily email."""

from datetime import date

from liwan.core.context import CompanyProfile
from liwan.core.countries import Locale
from liwan.dashboard.action_items import MAX_COUNT
from liwan.dashboard.schemas import ActionGroup, ActionItem, ActionKind
from liwan.documents.translations import Text
from liwan.mail.content import Mail, MailTable
from liwan.mail.formatting import MailFormatter

SUBJECT = Text("Needs action at {company}, {day}", "ما يتطلب إجراءً في {company}، {day}")
FOOTNOTE = Text(
    "Open Home in the Liwan app for the whole list. You can turn this email off in Settings.",
    "افتح الرئيسية في تطبيق ليوان للقائمة كاملة. يمكنك إيقاف هذه الرسالة من الإعدادات.",
)
DEPOSIT_HELD = Text("Deposit held {amount}", "التأمين {amount}")
BALANCE_OWED = Text("Owes {amount}", "عليه {amount}")
BALANCE_IN_CREDIT = Text("In credit {amount}", "له {amount}")
GROUP_TITLES: dict[ActionKind, Text] = {
    "bounced_cheque": Text("Bounced cheques ({count})", "شيكات مرتجعة ({count})"),
    "cheque_to_deposit": Text("Cheques to deposit ({count})", "شيكات بانتظار الإيداع ({count})"),
    "hearing": Text("Upcoming hearings ({count})", "جلسات قادمة ({count})"),
    "visit_to_confirm": Text("Visits to confirm ({count})", "زيارات بانتظار التأكيد ({count})"),
    "arrears": Text("Overdue rent ({count})", "إيجارات متأخرة ({count})"),
    "ending_lease": Text("Leases ending soon ({count})", "عقود تنتهي قريبًا ({count})"),
    "unsettled_lease": Text("Ended leases to settle ({count})", "عقود بانتظار المخالصة ({count})"),
}


def build_daily_mail(
    groups: list[ActionGroup], company: CompanyProfile, today: date, locale: Locale
) -> Mail:
    formatter = MailFormatter(company, locale)
    return Mail(
        SUBJECT.translate(
            locale, company=company.get_name(locale), day=formatter.format_day(today)
        ),
        tables=[build_table(formatter, group) for group in groups],
        footnote=FOOTNOTE.translate(locale),
    )


def build_table(formatter: MailFormatter, group: ActionGroup) -> MailTable:
    count = str(group.count) if group.count < MAX_COUNT else f"{MAX_COUNT - 1}+"
    title = GROUP_TITLES[group.kind].translate(
        formatter.locale, count=formatter.convert_digits(count)
    )
    rows = [(format_label(formatter, item), format_value(formatter, item)) for item in group.items]
    return MailTable(rows, title)


def format_label(formatter: MailFormatter, item: ActionItem) -> str:
    names = [
        item.cheque_number,
        item.party_name,
        item.building_name,
        item.unit_code,
        item.case_title,
        item.court,
    ]
    return formatter.join_details(*(formatter.format_text(name) for name in names if name))


def format_value(formatter: MailFormatter, item: ActionItem) -> str:
    """Format the item's amount, or without one its time or date."""
    if item.kind == "unsettled_lease":
        return format_settlement(formatter, item)
    if item.amount is not None:
        return formatter.format_money(item.amount)
    if item.date_time is not None:
        return formatter.format_timestamp(item.date_time)
    return formatter.format_day(item.date) if item.date else ""


def format_settlement(formatter: MailFormatter, item: ActionItem) -> str:
    balance_text = BALANCE_IN_CREDIT if item.amount and item.amount < 0 else BALANCE_OWED
    return formatter.join_details(
        *(
            text.translate(formatter.locale, amount=formatter.format_money(abs(amount)))
            for text, amount in [(balance_text, item.amount), (DEPOSIT_HELD, item.deposit_held)]
            if amount
        )
    )
