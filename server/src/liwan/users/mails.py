from liwan.auth.models import CodePurpose
from liwan.core.countries import Locale
from liwan.mail.content import Mail

TEXTS: dict[Locale, dict[str, str]] = {
    "en": {
        "email_verification.subject": "Verify your email address",
        "email_verification.body": "Enter this code in the Liwan app. It is valid for 15 minutes.",
        "password_reset.subject": "Reset your password",
        "password_reset.body": (
            "Enter this code in the Liwan app to choose a new password. It is valid for 15 minutes."
        ),
        "code.footnote": "Never share this code. If you did not ask for it, ignore this message.",
        "password_changed.subject": "Your password was changed",
        "password_changed.body": "Your other devices have been signed out of Liwan.",
        "password_changed.footnote": "If this was not you, reset your password in the app now.",
    },
    "ar": {
        "email_verification.subject": "تأكيد بريدك الإلكتروني",
        "email_verification.body": "أدخل هذا الرمز في تطبيق ليوان. الرمز صالح لمدة 15 دقيقة.",
        "password_reset.subject": "إعادة تعيين كلمة المرور",
        "password_reset.body": (
            "أدخل هذا الرمز في تطبيق ليوان لاختيار كلمة مرور جديدة. الرمز صالح لمدة 15 دقيقة."
        ),
        "code.footnote": "لا تشارك هذا الرمز مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.",
        "password_changed.subject": "تم تغيير كلمة المرور",
        "password_changed.body": "تم تسجيل خروجك من ليوان على أجهزتك الأخرى.",
        "password_changed.footnote": "إن لم تكن أنت من غيّرها فأعد تعيينها من التطبيق الآن.",
    },
}


def build_code_mail(locale: Locale, purpose: CodePurpose, code: str) -> Mail:
    texts = TEXTS[locale]
    return Mail(
        subject=texts[f"{purpose}.subject"],
        paragraphs=[texts[f"{purpose}.body"]],
        code=code,
        footnote=texts["code.footnote"],
    )


def build_password_changed_mail(locale: Locale) -> Mail:
    texts = TEXTS[locale]
    return Mail(
        subject=texts["password_changed.subject"],
        paragraphs=[texts["password_changed.body"]],
        footnote=texts["password_changed.footnote"],
    )
