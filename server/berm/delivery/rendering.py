"""Renders the e-mails in `berm/templates/emails`."""

from dataclasses import dataclass

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from berm.accounts.models import Language

environment = Environment(
    loader=PackageLoader("berm"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailContent:
    subject: str
    text_body: str
    html_body: str


def render_email(name: str, language: Language, subject: str, **values: object) -> EmailContent:
    """Render `emails/{name}.txt` and `emails/{name}.html` with `values`."""
    # A header cannot hold a line break, which a name in `subject` may contain.
    subject = " ".join(subject.split())
    values |= {"language": language.value, "subject": subject}
    return EmailContent(
        subject=subject,
        text_body=environment.get_template(f"emails/{name}.txt").render(values),
        html_body=environment.get_template(f"emails/{name}.html").render(values),
    )
