from berm.accounts.models import Language
from berm.delivery.rendering import EmailContent, render_email
from berm.limits import SIGN_IN_CODE_LIFETIME_MINUTES

SIGN_IN_CODE_TEXTS = {
    Language.ENGLISH: {
        "subject": "{code} is your Berm sign-in code",
        "heading": "Your sign-in code",
        "instruction": "Enter this code in the Berm app to sign in.",
        "validity": f"It works once, for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes. "
        "Never share it with anyone.",
        "footer": "Didn't ask for a code? Ignore this e-mail: nobody can sign in without it.",
    },
    Language.DUTCH: {
        "subject": "{code} is je inlogcode voor Berm",
        "heading": "Je inlogcode",
        "instruction": "Vul deze code in de Berm-app in om in te loggen.",
        "validity": f"De code werkt één keer en is {SIGN_IN_CODE_LIFETIME_MINUTES} minuten geldig. "
        "Deel hem met niemand.",
        "footer": "Geen code aangevraagd? Negeer deze e-mail: zonder de code kan niemand inloggen.",
    },
}


def render_sign_in_code_email(code: str, language: Language) -> EmailContent:
    text = SIGN_IN_CODE_TEXTS[language]
    subject = text["subject"].format(code=code)
    return render_email("sign_in_code", language, subject, text=text, code=code)
