"""The labels of the accounting reports."""

from liwan.documents.translations import Text

TRIAL_BALANCE = Text("Trial balance", "ميزان المراجعة")
ACCOUNT_STATEMENT = Text("Account statement", "كشف حساب")
INCOME_STATEMENT = Text("Income statement", "قائمة الدخل")
BALANCE_SHEET = Text("Balance sheet", "الميزانية العمومية")

ACCOUNT = Text("Account", "الحساب")
CODE = Text("Code", "الرمز")
BUILDING = Text("Building", "المبنى")
ENTRY = Text("Entry", "القيد")
MEMO = Text("Memo", "البيان")
AMOUNT = Text("Amount", "المبلغ")
DEBIT = Text("Debit", "مدين")
CREDIT = Text("Credit", "دائن")
BALANCE = Text("Balance", "الرصيد")
NEGATIVE_BALANCE = Text("Negative balance", "الرصيد السالب")
OPENING_BALANCE = Text("Opening balance", "الرصيد الافتتاحي")
OPENING_DEBIT = Text("Opening debit", "افتتاحي مدين")
OPENING_CREDIT = Text("Opening credit", "افتتاحي دائن")
PERIOD_DEBIT = Text("Period debit", "حركة مدينة")
PERIOD_CREDIT = Text("Period credit", "حركة دائنة")
CLOSING_DEBIT = Text("Closing debit", "ختامي مدين")
CLOSING_CREDIT = Text("Closing credit", "ختامي دائن")
TOTAL_AND_CLOSING_BALANCE = Text("Total and closing balance", "الإجمالي والرصيد الختامي")

EARLIER_YEARS_RESULT = Text("Earlier years' result", "نتيجة السنوات السابقة")
CURRENT_YEAR_RESULT = Text("This year's result", "نتيجة السنة الحالية")

INCOME = Text("Income", "الإيرادات")
TOTAL_INCOME = Text("Total income", "إجمالي الإيرادات")
EXPENSES = Text("Expenses", "المصروفات")
TOTAL_EXPENSES = Text("Total expenses", "إجمالي المصروفات")
NET_PROFIT = Text("Net profit", "صافي الربح")
NET_LOSS = Text("Net loss", "صافي الخسارة")
ASSETS = Text("Assets", "الأصول")
TOTAL_ASSETS = Text("Total assets", "إجمالي الأصول")
LIABILITIES = Text("Liabilities", "الالتزامات")
TOTAL_LIABILITIES = Text("Total liabilities", "إجمالي الالتزامات")
EQUITY = Text("Equity", "حقوق الملكية")
TOTAL_EQUITY = Text("Total equity", "إجمالي حقوق الملكية")
TOTAL_LIABILITIES_AND_EQUITY = Text(
    "Total liabilities and equity", "إجمالي الالتزامات وحقوق الملكية"
)
