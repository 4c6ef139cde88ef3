"""Renders the invitation e-mail, and the page that its link opens."""

from berm.accounts.models import Language
from berm.delivery.rendering import EmailContent, environment, render_email
from berm.errors import ErrorCode
from berm.invitations.schemas import InvitationPreviewResponse
from berm.invitations.texts import INVITATION_TEXTS, REFUSAL_TEXTS, ROLE_LABELS


def build_template_values(
    preview: InvitationPreviewResponse, language: Language
) -> dict[str, object]:
    text = INVITATION_TEXTS[language]
    return {
        "text": text,
        "heading": format_heading(preview, language),
        "fallback": text["fallback"].format(email=preview.email),
        "inviter_name": preview.inviter_name,
        "role_label": ROLE_LABELS[language][preview.role],
    }


def format_heading(preview: InvitationPreviewResponse, language: Language) -> str:
    return INVITATION_TEXTS[language]["heading"].format(organisation=preview.organisation_name)


def render_invitation_email(
    preview: InvitationPreviewResponse, link: str, language: Language
) -> EmailContent:
    values = build_template_values(preview, language)
    subject = format_heading(preview, language)
    return render_email("invitation", language, subject, link=link, **values)


def render_invitation_page(
    preview: InvitationPreviewResponse, token: str, language: Language
) -> str:
    return environment.get_template("pages/invitation.html").render(
        build_template_values(preview, language),
        language=language.value,
        app_link=f"berm://invitations/{token}",
    )


def render_refusal_page(reason: ErrorCode, language: Language) -> str:
    heading, explanation = REFUSAL_TEXTS[language][reason]
    return environment.get_template("pages/message.html").render(
        language=language.value, heading=heading, explanation=explanation
    )
