"""Link tokens. Only their hash is stored, because a token signs its holder in."""

import hashlib
import secrets


def generate_token() -> str:
    # Hexadecimal, because mail clients drop a trailing "-" or "_" from a link.
    return secrets.token_hex(24)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
