"""The banks of each country. They are suggestions beside free text."""

from typing import NamedTuple

from liwan.core.countries import CountryCode


class Bank(NamedTuple):
    name_en: str
    name_ar: str


BANKS_BY_COUNTRY: dict[CountryCode, list[Bank]] = {
    "KW": [
        Bank("NBK", "بنك الكويت الوطني"),
        Bank("KFH", "بيت التمويل الكويتي"),
        Bank("Gulf Bank", "بنك الخليج"),
        Bank("Commercial Bank", "البنك التجاري الكويتي"),
        Bank("ABK", "البنك الأهلي الكويتي"),
        Bank("Burgan", "بنك برقان"),
        Bank("Boubyan", "بنك بوبيان"),
        Bank("KIB", "بنك الكويت الدولي"),
        Bank("Warba", "بنك وربة"),
    ],
    "AE": [
        Bank("FAB", "بنك أبوظبي الأول"),
        Bank("Emirates NBD", "بنك الإمارات دبي الوطني"),
        Bank("ADCB", "بنك أبوظبي التجاري"),
        Bank("DIB", "بنك دبي الإسلامي"),
        Bank("Mashreq", "بنك المشرق"),
        Bank("ADIB", "مصرف أبوظبي الإسلامي"),
        Bank("CBD", "بنك دبي التجاري"),
        Bank("RAKBANK", "بنك رأس الخيمة الوطني"),
    ],
    "SA": [
        Bank("Al Rajhi", "مصرف الراجحي"),
        Bank("SNB", "البنك الأهلي السعودي"),
        Bank("Riyad", "بنك الرياض"),
        Bank("SAB", "البنك السعودي الأول"),
        Bank("Alinma", "مصرف الإنماء"),
        Bank("Albilad", "بنك البلاد"),
        Bank("ANB", "البنك العربي الوطني"),
        Bank("BSF", "البنك السعودي الفرنسي"),
    ],
    "QA": [
        Bank("QNB", "بنك قطر الوطني"),
        Bank("QIB", "مصرف قطر الإسلامي"),
        Bank("Commercial Bank", "البنك التجاري"),
        Bank("AlRayan", "بنك الريان"),
        Bank("Doha Bank", "بنك الدوحة"),
        Bank("Dukhan", "بنك دخان"),
    ],
    "BH": [
        Bank("NBB", "بنك البحرين الوطني"),
        Bank("BBK", "بنك البحرين والكويت"),
        Bank("Al Salam", "بنك السلام"),
        Bank("BisB", "بنك البحرين الإسلامي"),
    ],
    "OM": [
        Bank("Bank Muscat", "بنك مسقط"),
        Bank("NBO", "البنك الوطني العماني"),
        Bank("Dhofar", "بنك ظفار"),
        Bank("Sohar International", "صحار الدولي"),
        Bank("Oman Arab Bank", "بنك عمان العربي"),
        Bank("Nizwa", "بنك نزوى"),
    ],
}


def find_bank(country: CountryCode, name: str) -> Bank | None:
    """Return the suggested bank that has `name` in either language."""
    banks = BANKS_BY_COUNTRY[country]
    return next((b for b in banks if name.casefold() in (b.name_en.casefold(), b.name_ar)), None)


def list_bank_aliases(country: CountryCode, name: str) -> list[str]:
    """List `name` and the other names of the same bank."""
    return sorted({name, *(find_bank(country, name) or ())})
