"""The receipt voucher: one page in both languages."""

import uuid

from liwan.core.context import CompanyContext
from liwan.core.counters import format_record_number
from liwan.documents.formatting import Formatter
from liwan.documents.pdf import PDF_MEDIA_TYPE, render_pdf
from liwan.documents.translations import DATE, Text
from liwan.jobs.service import JobFile
from liwan.rent.amount_words import spell_arabic_amount, spell_english_amount
from liwan.rent.models import PaymentMethod, ReceiptPurpose
from liwan.rent.queries import get_receipt

TITLE = Text("Receipt voucher", "سند قبض")
LABELS = {
    "title": TITLE,
    "number": Text("No.", "الرقم"),
    "date": DATE,
    "amount": Text("Amount", "المبلغ"),
    "tenant": Text("Received from", "استلمنا من"),
    "words": Text("The sum of", "مبلغًا وقدره"),
    "purpose": Text("For", "وذلك عن"),
    "unit": Text("Unit", "الوحدة"),
    "contract": Text("Contract", "العقد"),
    "method": Text("Paid by", "طريقة الدفع"),
    "reference": Text("Reference", "المرجع"),
    "receiver": Text("Received by", "المستلم"),
    "stamp": Text("Stamp", "الختم"),
    "void": Text("Void", "ملغى"),
}
PURPOSES: dict[ReceiptPurpose, Text] = {
    "rent": Text("Rent", "الإيجار"),
    "deposit": Text("Security deposit", "مبلغ التأمين"),
}
PAYMENT_METHODS: dict[PaymentMethod, Text] = {
    "cash": Text("Cash", "نقدًا"),
    "transfer": Text("Bank transfer", "تحويل بنكي"),
    "card": Text("Card", "بطاقة"),
    "cheque": Text("Cheque", "شيك"),
    "opening": Text("Opening balance", "رصيد افتتاحي"),
}


async def render_voucher(context: CompanyContext, receipt_id: uuid.UUID) -> JobFile:
    receipt = await get_receipt(context, receipt_id)
    number = format_record_number("receipt", receipt["number"])
    amount, currency = receipt["amount"], context.company.currency
    content = await render_pdf(
        # English is on the left and Arabic on the right, whoever asks for it.
        Formatter(context.company, "en"),
        "rent/templates/voucher.html",
        title=f"{TITLE.en} {number}",
        texts=LABELS,
        receipt=receipt,
        number=number,
        contract_number=format_record_number("contract", receipt["contract_number"]),
        words=Text(spell_english_amount(amount, currency), spell_arabic_amount(amount, currency)),
        purpose=PURPOSES[receipt["purpose"]],
        payment_method=PAYMENT_METHODS[receipt["payment_method"]],
    )
    return JobFile(f"{number}.pdf", PDF_MEDIA_TYPE, content)
