"""Spells an amount in English and in Arabic, with its major and minor units as two integers.

The Arabic is spelled here because num2words has no feminine numbers, and its 101,000 reads as
"a hundred and a thousand thousand".
"""

import re
from dataclasses import dataclass
from decimal import Decimal

from num2words import num2words

from liwan.core.countries import DECIMALS_BY_CURRENCY, Currency


@dataclass(frozen=True)
class ArabicNoun:
    singular: str
    dual: str
    # After 3 to 10, and after 11 to 99.
    plural: str
    accusative: str
    is_feminine: bool = False


@dataclass(frozen=True)
class MoneyUnit:
    singular: str
    plural: str
    arabic: ArabicNoun


DINAR = ArabicNoun("دينار", "ديناران", "دنانير", "دينارًا")
DIRHAM = ArabicNoun("درهم", "درهمان", "دراهم", "درهمًا")
RIYAL = ArabicNoun("ريال", "ريالان", "ريالات", "ريالًا")
FILS = MoneyUnit("fils", "fils", ArabicNoun("فلس", "فلسان", "فلوس", "فلسًا"))
HALALA = MoneyUnit("halala", "halalas", ArabicNoun("هللة", "هللتان", "هللات", "هللة", True))
BAISA = MoneyUnit("baisa", "baisa", ArabicNoun("بيسة", "بيستان", "بيسات", "بيسة", True))


def build_major_unit(name: str, noun: ArabicNoun, adjective: str) -> MoneyUnit:
    arabic = ArabicNoun(
        f"{noun.singular} {adjective}",
        f"{noun.dual} {adjective}ان",
        f"{noun.plural} {adjective}ة",
        f"{noun.accusative} {adjective}ًا",
    )
    return MoneyUnit(name, f"{name}s", arabic)


UNITS_BY_CURRENCY: dict[Currency, tuple[MoneyUnit, MoneyUnit]] = {
    "KWD": (build_major_unit("Kuwaiti dinar", DINAR, "كويتي"), FILS),
    "BHD": (build_major_unit("Bahraini dinar", DINAR, "بحريني"), FILS),
    "AED": (build_major_unit("UAE dirham", DIRHAM, "إماراتي"), FILS),
    "SAR": (build_major_unit("Saudi riyal", RIYAL, "سعودي"), HALALA),
    "OMR": (build_major_unit("Omani rial", RIYAL, "عماني"), BAISA),
    "QAR": (
        build_major_unit("Qatari riyal", RIYAL, "قطري"),
        MoneyUnit("dirham", "dirhams", DIRHAM),
    ),
}

SCALES = (
    (10**9, ArabicNoun("مليار", "ملياران", "مليارات", "مليارًا")),
    (10**6, ArabicNoun("مليون", "مليونان", "ملايين", "مليونًا")),
    (10**3, ArabicNoun("ألف", "ألفان", "آلاف", "ألفًا")),
)
# The words for 1 to 19, 20 to 90 and 100 to 900.
MASCULINE_ONES = (
    "واحد,اثنان,ثلاثة,أربعة,خمسة,ستة,سبعة,ثمانية,تسعة,عشرة,أحد عشر,اثنا عشر,ثلاثة عشر,"
    "أربعة عشر,خمسة عشر,ستة عشر,سبعة عشر,ثمانية عشر,تسعة عشر"
)
FEMININE_ONES = (
    "واحدة,اثنتان,ثلاث,أربع,خمس,ست,سبع,ثماني,تسع,عشر,إحدى عشرة,اثنتا عشرة,ثلاث عشرة,"
    "أربع عشرة,خمس عشرة,ست عشرة,سبع عشرة,ثماني عشرة,تسع عشرة"
)
TENS = "عشرون,ثلاثون,أربعون,خمسون,ستون,سبعون,ثمانون,تسعون"
HUNDREDS = "مائة,مائتان,ثلاثمائة,أربعمائة,خمسمائة,ستمائة,سبعمائة,ثمانمائة,تسعمائة"
AND = " و"


def spell_below_thousand(number: int, *, is_feminine: bool = False) -> str:
    ones = (FEMININE_ONES if is_feminine else MASCULINE_ONES).split(",")
    hundreds, remainder = divmod(number, 100)
    words = [HUNDREDS.split(",")[hundreds - 1]] if hundreds else []
    if last_number := remainder if remainder < 20 else remainder % 10:
        words.append(ones[last_number - 1])
    if remainder >= 20:
        words.append(TENS.split(",")[remainder // 10 - 2])
    return AND.join(words)


def append_noun(number_words: str, count: int, noun: ArabicNoun) -> str:
    """Add the form of `noun` that the last two digits of `count` govern."""
    if count % 100 == 0:
        # Directly before a noun, a dual loses its last letter and an accusative its ending.
        number_words = re.sub("(?<=ا)ن$|ًا$", "", number_words)
    if count % 100 <= 2:
        return f"{number_words} {noun.singular}"
    return f"{number_words} {noun.plural if count % 100 <= 10 else noun.accusative}"


def spell_arabic_count(count: int, noun: ArabicNoun) -> str:
    if count <= 2:
        return noun.singular if count == 1 else noun.dual
    groups = [
        spell_arabic_count(count // scale % 1000, scale_noun)
        for scale, scale_noun in SCALES
        if count // scale % 1000
    ]
    if count % 1000:
        groups.append(spell_below_thousand(count % 1000, is_feminine=noun.is_feminine))
    return append_noun(AND.join(groups), count, noun)


def split_amount(amount: Decimal, currency: Currency) -> list[tuple[int, MoneyUnit]]:
    minor_units_per_major = 10 ** DECIMALS_BY_CURRENCY[currency]
    counts = divmod(int(amount * minor_units_per_major), minor_units_per_major)
    return [(n, unit) for n, unit in zip(counts, UNITS_BY_CURRENCY[currency], strict=True) if n]


def spell_english_amount(amount: Decimal, currency: Currency) -> str:
    text = " and ".join(
        f"{num2words(count).replace(',', '')} {unit.singular if count == 1 else unit.plural}"
        for count, unit in split_amount(amount, currency)
    )
    return f"{text[0].upper()}{text[1:]} only"


def spell_arabic_amount(amount: Decimal, currency: Currency) -> str:
    parts = []
    for count, unit in split_amount(amount, currency):
        words = spell_arabic_count(count, unit.arabic)
        if count == 1:
            words += " " + spell_below_thousand(1, is_feminine=unit.arabic.is_feminine)
        parts.append(words)
    return f"فقط {AND.join(parts)} لا غير"
