"""The identity of this server in WebAuthn."""

from webauthn.helpers import bytes_to_base64url

from berm.settings import Settings

RELYING_PARTY_NAME = "Berm"


def get_relying_party_id(settings: Settings) -> str:
    return str(settings.public_url.host)


def list_allowed_origins(settings: Settings) -> list[str]:
    """iOS reports the relying party's https origin; Android reports its signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    ios_origin = f"https://{get_relying_party_id(settings)}"
    return [ios_origin, *android_origins, *settings.passkey_web_origins]
