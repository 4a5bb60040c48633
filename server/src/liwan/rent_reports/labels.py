from liwan.documents.translations import Text
from liwan.rent.history import EventKind
from liwan.rent.models import PaymentMethod

AGEING = Text("Ageing of arrears", "أعمار الذمم المتأخرة")
RENT_ROLL = Text("Rent roll", "كشف الإيجارات")
TENANT_STATEMENT = Text("Tenant statement", "كشف حساب مستأجر")
CHEQUES_ON_HAND = {
    "in": Text("Cheques on hand", "الشيكات في الخزينة"),
    "out": Text("Outstanding outward cheques", "الشيكات الصادرة غير المقدّمة"),
}

BALANCE = Text("Balance", "الرصيد")
BUILDING = Text("Building", "المبنى")
CLOSING_BALANCE = Text("Total and closing balance", "الإجمالي والرصيد الختامي")
CONTRACT = Text("Contract", "العقد")
CREDIT = Text("Credit", "دائن")
DEBIT = Text("Debit", "مدين")
DEPOSIT_CHANGE = Text("Deposit", "التأمين")
DEPOSIT_HELD = Text("Deposit held", "التأمين المحتفظ به")
DESCRIPTION = Text("Description", "البيان")
END_DATE = Text("End", "النهاية")
LEASED_UNITS = Text("Leased units", "الوحدات المؤجرة")
MONTHLY_RENT = Text("Monthly rent", "الإيجار الشهري")
MONTH_TOTAL = Text("Total for the month", "إجمالي الشهر")
OPENING_BALANCE = Text("Opening balance", "الرصيد الافتتاحي")
RECEIPT = Text("Receipt", "السند")
START_DATE = Text("Start", "البداية")
TENANT = Text("Tenant", "المستأجر")
UNIT = Text("Unit", "الوحدة")
UNITS = Text("Units", "الوحدات")
VACANT = Text("Vacant", "شاغرة")
DETAIL_SEPARATOR = Text(", ", "، ")

BUCKETS = {
    "overdue_up_to_30": Text("Up to 30 days", "حتى 30 يومًا"),
    "overdue_up_to_60": Text("31 to 60 days", "31 إلى 60 يومًا"),
    "overdue_up_to_90": Text("61 to 90 days", "61 إلى 90 يومًا"),
    "overdue_over_90": Text("Over 90 days", "أكثر من 90 يومًا"),
}
EVENT_KINDS: dict[EventKind, Text] = {
    "rent": Text("Rent due", "إيجار مستحق"),
    "fee": Text("Fee", "رسوم"),
    "adjustment": Text("Termination adjustment", "تسوية الفسخ"),
    "rent_receipt": Text("Payment", "دفعة مسددة"),
    "deposit_receipt": Text("Deposit received", "قبض تأمين"),
    "deposit_applied": Text("Deposit applied", "تسوية التأمين"),
    "deposit_moved_out": Text("Deposit moved to the renewal", "نقل التأمين إلى عقد التجديد"),
    "deposit_moved_in": Text("Deposit from the previous lease", "تأمين منقول من العقد السابق"),
    "refund": Text("Refund", "مبلغ مردود"),
    "write_off": Text("Debt written off", "شطب دين"),
    "write_off_reversal": Text("Write-off reversed", "عكس شطب دين"),
}
PAYMENT_METHODS: dict[PaymentMethod, Text] = {
    "cash": Text("cash", "نقدًا"),
    "transfer": Text("transfer", "تحويل بنكي"),
    "card": Text("card", "بطاقة"),
    "cheque": Text("cheque", "شيك"),
    "opening": Text("opening balance", "رصيد افتتاحي"),
}
