"""The columns of each kind of import, and the words that their cells may hold."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from liwan.cheques.labels import PURPOSES
from liwan.cheques.models import ChequeDirection, ChequePurpose, ChequeStatus
from liwan.contracts.models import ContractStatus
from liwan.contracts.schemas import PaymentInterval
from liwan.documents.tables import ColumnKind
from liwan.documents.translations import Text
from liwan.imports.schemas import ImportKind
from liwan.imports.text import fold_label
from liwan.properties.models import UnitType

Value = TypeVar("Value")


@dataclass(frozen=True)
class Field:
    """A column. `aliases` are other headings for it, separated by commas."""

    key: str
    label: Text
    kind: ColumnKind
    aliases: str = ""


class Choices(Generic[Value]):
    """The values of a column, each with its label and its other spellings."""

    def __init__(self, labels: dict[Value, Text], aliases: dict[Value, str] | None = None) -> None:
        self.labels = labels
        self.values_by_spelling = {
            fold_label(spelling): value
            for value, label in labels.items()
            for spelling in (
                str(value),
                label.en,
                label.ar,
                *(aliases or {}).get(value, "").split(","),
            )
            if spelling
        }


BUILDING = Field(
    "building",
    Text("Building", "المبنى"),
    "text",
    "Building name,Property,مبنى,اسم المبنى,العمارة,البناية,العقار",
)
FLOOR = Field("floor", Text("Floor", "الطابق"), "code", "Floor no,طابق,الدور,رقم الطابق")
UNIT = Field(
    "unit",
    Text("Unit", "الوحدة"),
    "code",
    "Unit no,Unit number,Unit code,وحدة,رقم الوحدة,رقم الشقة",
)
TYPE = Field("type", Text("Type", "النوع"), "text", "Unit type,نوع الوحدة")
TENANT = Field("tenant", Text("Tenant", "المستأجر"), "text", "Tenant name,مستأجر,اسم المستأجر")
PHONE = Field(
    "phone",
    Text("Phone", "الهاتف"),
    "code",
    "Phone no,Phone number,Mobile,Tel,هاتف,رقم الهاتف,الجوال,النقال",
)
START_DATE = Field(
    "start_date",
    Text("Start date", "تاريخ البداية"),
    "date",
    "Start,From,البداية,تاريخ البدء,بداية العقد",
)
END_DATE = Field(
    "end_date",
    Text("End date", "تاريخ النهاية"),
    "date",
    "End,To,Expiry date,النهاية,تاريخ الانتهاء,نهاية العقد",
)
AMOUNT = Field(
    "amount",
    Text("Amount", "المبلغ"),
    "amount",
    "Contract amount,Total amount,القيمة,قيمة العقد",
)
INTERVAL = Field(
    "interval",
    Text("Payment interval", "دورية السداد"),
    "text",
    "Interval,فترة السداد,فترة الدفع,دورية الدفع",
)
DEPOSIT = Field(
    "deposit", Text("Deposit", "التأمين"), "amount", "Security deposit,Deposit held,مبلغ التأمين"
)
PAID = Field(
    "paid",
    Text("Paid to date", "المدفوع حتى تاريخه"),
    "amount",
    "Paid,المدفوع,المدفوع حتى الآن,المسدد,المسدد حتى تاريخه",
)
VAT_RATE = Field("vat_rate", Text("VAT rate", "نسبة الضريبة"), "number")
STATUS = Field("status", Text("Status", "الحالة"), "text")
TERMINATION_DATE = Field("termination_date", Text("Termination date", "تاريخ الفسخ"), "date")
DIRECTION = Field("direction", Text("Direction", "الاتجاه"), "text", "اتجاه الشيك,نوع الشيك,النوع")
NUMBER = Field(
    "number", Text("Number", "رقم الشيك"), "code", "Cheque no,Cheque number,Check number,الرقم"
)
BANK = Field("bank", Text("Bank", "البنك"), "text", "Bank name,اسم البنك,المصرف")
DUE_DATE = Field(
    "due_date", Text("Due date", "تاريخ الاستحقاق"), "date", "Cheque date,الاستحقاق,تاريخ الشيك"
)
PARTY = Field(
    "party", Text("Party", "الطرف"), "text", "Drawer,Payee,Tenant,الساحب,المستفيد,المستأجر"
)
PURPOSE = Field("purpose", Text("Purpose", "الغرض"), "text")
ACCOUNT_CODE = Field(
    "account_code",
    Text("Account code", "رمز الحساب"),
    "code",
    "Code,Account no,Account number,الرمز,رقم الحساب,كود الحساب",
)
DEBIT = Field("debit", Text("Debit", "مدين"), "amount", "Dr,المدين")
CREDIT = Field("credit", Text("Credit", "دائن"), "amount", "Cr,الدائن")

REQUIRED_FIELDS: dict[ImportKind, list[Field]] = {
    "units": [BUILDING, FLOOR, UNIT, TYPE],
    "contracts": [BUILDING, FLOOR, UNIT, TENANT, START_DATE, END_DATE, AMOUNT],
    "cheques": [DIRECTION, NUMBER, BANK, AMOUNT, DUE_DATE],
    "balances": [ACCOUNT_CODE, DEBIT, CREDIT],
}
# All columns, in the order of templates and exports.
FIELDS: dict[ImportKind, list[Field]] = {
    "units": REQUIRED_FIELDS["units"],
    "contracts": [
        *(BUILDING, FLOOR, UNIT, TENANT, PHONE, START_DATE, END_DATE, AMOUNT),
        *(INTERVAL, DEPOSIT, PAID, VAT_RATE, TYPE, STATUS, TERMINATION_DATE),
    ],
    "cheques": [*REQUIRED_FIELDS["cheques"], BUILDING, UNIT, PARTY, PURPOSE, STATUS],
    "balances": REQUIRED_FIELDS["balances"],
}

# In the Unit column, it marks a contract that is no lease.
NO_UNIT = Text("No unit", "بدون وحدة")

UNIT_TYPES = Choices[UnitType](
    {
        "flat": Text("Flat", "شقة"),
        "villa": Text("Villa", "فيلا"),
        "office": Text("Office", "مكتب"),
        "shop": Text("Shop", "محل"),
        "warehouse": Text("Warehouse", "مستودع"),
        "other": Text("Other", "أخرى"),
    },
    {"flat": "Apartment,Studio,استوديو", "shop": "Retail,محل تجاري", "warehouse": "مخزن"},
)
INTERVALS = Choices[PaymentInterval](
    {
        1: Text("Monthly", "شهري"),
        2: Text("Every 2 months", "كل شهرين"),
        3: Text("Quarterly", "ربع سنوي"),
        4: Text("Every 4 months", "كل 4 أشهر"),
        6: Text("Half-yearly", "نصف سنوي"),
        12: Text("Yearly", "سنوي"),
    },
    {
        1: "1 month,شهريًا",
        2: "2 months",
        3: "3 months,Every 3 months,كل 3 أشهر",
        4: "4 months",
        6: "6 months,Every 6 months,Semi-annual,كل 6 أشهر",
        12: "12 months,Annual,Annually,سنويًا",
    },
)
CONTRACT_STATUSES = Choices[ContractStatus](
    {
        "draft": Text("Draft", "مسودة"),
        "active": Text("Active", "ساري"),
        "expired": Text("Expired", "منتهي"),
        "terminated": Text("Terminated", "مفسوخ"),
    },
    {"active": "Rented,Occupied,Renewing,مؤجرة,قيد التجديد"},
)
DIRECTIONS = Choices[ChequeDirection](
    {"in": Text("Inward", "وارد"), "out": Text("Outward", "صادر")},
    {"in": "Incoming,Received,واردة", "out": "Outgoing,Issued,صادرة"},
)
CHEQUE_STATUSES = Choices[ChequeStatus](
    {
        "pending": Text("Pending", "معلّق"),
        "deposited": Text("Deposited", "مودع"),
        "cleared": Text("Cleared", "محصّل"),
        "bounced": Text("Bounced", "مرتجع"),
        "cancelled": Text("Cancelled", "ملغى"),
    },
    {"cleared": "مصروف", "bounced": "Returned", "cancelled": "Canceled"},
)
CHEQUE_PURPOSES = Choices[ChequePurpose](PURPOSES)
