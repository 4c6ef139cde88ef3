"""The texts of the invitation e-mail and page."""

from berm.access.permissions import Role
from berm.accounts.models import Language
from berm.errors import ErrorCode
from berm.limits import INVITATION_LIFETIME_DAYS

ROLE_LABELS = {
    Language.ENGLISH: {
        Role.ADMIN: "Admin",
        Role.MANAGER: "Manager",
        Role.INSPECTOR: "Inspector",
        Role.PLANNER: "Planner",
        Role.FIELD: "Field worker",
        Role.VIEWER: "Viewer",
    },
    Language.DUTCH: {
        Role.ADMIN: "Beheerder",
        Role.MANAGER: "Uitvoerder",
        Role.INSPECTOR: "Inspecteur",
        Role.PLANNER: "Werkvoorbereider",
        Role.FIELD: "Vakman",
        Role.VIEWER: "Meelezer",
    },
}

INVITATION_TEXTS = {
    Language.ENGLISH: {
        "heading": "Join {organisation} on Berm",
        "introduction": "Berm is the app in which your team reports, plans and completes "
        "field work.",
        "inviter": "Invited by",
        "role": "Your role",
        "accept": "Accept invitation",
        "open_app": "Open in Berm",
        "validity": "Open this link on the phone that has Berm. It works once, for "
        f"{INVITATION_LIFETIME_DAYS} days, and signs you in, so don't forward it.",
        "fallback": "Nothing happens, or are you at a computer? Install Berm on your phone and "
        "sign in with {email} to find this invitation.",
        "footer": "Not expecting this invitation? You can ignore this e-mail.",
    },
    Language.DUTCH: {
        "heading": "Sluit je aan bij {organisation} in Berm",
        "introduction": "Berm is de app waarin je team werk buiten meldt, plant en afrondt.",
        "inviter": "Uitgenodigd door",
        "role": "Je rol",
        "accept": "Uitnodiging accepteren",
        "open_app": "Openen in Berm",
        "validity": "Open deze link op de telefoon waarop Berm staat. Hij werkt één keer, is "
        f"{INVITATION_LIFETIME_DAYS} dagen geldig en logt je direct in. Stuur hem dus niet door.",
        "fallback": "Gebeurt er niets, of zit je achter een computer? Installeer Berm op je "
        "telefoon en log in met {email} om deze uitnodiging te vinden.",
        "footer": "Verwachtte je deze uitnodiging niet? Dan kun je deze e-mail negeren.",
    },
}

# The heading and the explanation of each reason why a link is refused.
REFUSAL_TEXTS = {
    Language.ENGLISH: {
        ErrorCode.INVITATION_NOT_FOUND: (
            "This link no longer works",
            "The invitation was withdrawn or replaced. Use the newest e-mail, or ask your admin.",
        ),
        ErrorCode.INVITATION_EXPIRED: (
            "This invitation has expired",
            "Ask your admin to send it again.",
        ),
        ErrorCode.INVITATION_USED: (
            "This invitation was already used",
            "Open Berm and sign in with your e-mail address.",
        ),
        ErrorCode.ALREADY_MEMBER: (
            "You already belong to an organisation",
            "An e-mail address can be in one organisation at a time. "
            "Ask for an invitation to another address.",
        ),
    },
    Language.DUTCH: {
        ErrorCode.INVITATION_NOT_FOUND: (
            "Deze link werkt niet meer",
            "De uitnodiging is ingetrokken of vervangen. "
            "Gebruik de nieuwste e-mail of vraag het je beheerder.",
        ),
        ErrorCode.INVITATION_EXPIRED: (
            "Deze uitnodiging is verlopen",
            "Vraag je beheerder om hem opnieuw te sturen.",
        ),
        ErrorCode.INVITATION_USED: (
            "Deze uitnodiging is al gebruikt",
            "Open Berm en log in met je e-mailadres.",
        ),
        ErrorCode.ALREADY_MEMBER: (
            "Je hoort al bij een organisatie",
            "Een e-mailadres kan bij één organisatie tegelijk horen. "
            "Vraag een uitnodiging voor een ander adres.",
        ),
    },
}
