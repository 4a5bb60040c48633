"""The labels of documents that list cheques."""

from liwan.cheques.models import ChequeDirection, ChequePurpose
from liwan.documents.translations import Text

AMOUNT = Text("Amount", "المبلغ")
BANK = Text("Bank", "البنك")
BANK_ACCOUNT = Text("Account", "الحساب")
BANK_STAMP = Text("Bank stamp and signature", "ختم البنك وتوقيعه")
CHEQUE_COUNT = Text("Number of cheques", "عدد الشيكات")
CHEQUE_NUMBER = Text("Cheque no.", "رقم الشيك")
DEPOSITED_BY = Text("Deposited by", "اسم المودِع وتوقيعه")
DEPOSIT_SLIP = Text("Cheque deposit slip", "حافظة إيداع شيكات")
DUE_DATE = Text("Due date", "تاريخ الاستحقاق")
IBAN = Text("IBAN", "الآيبان")
PURPOSE = Text("Purpose", "الغرض")
ROW_NUMBER = Text("#", "م")
SLIP_NUMBER = Text("Slip no.", "رقم الحافظة")

PARTY_ROLES: dict[ChequeDirection, Text] = {
    "in": Text("Drawer", "الساحب"),
    "out": Text("Payee", "المستفيد"),
}
PURPOSES: dict[ChequePurpose, Text] = {
    "rent": Text("Rent", "إيجار"),
    "deposit": Text("Deposit", "تأمين"),
    "guarantee": Text("Guarantee", "ضمان"),
    "other": Text("Other", "أخرى"),
}
