"""A software WebAuthn authenticator that holds one ES256 credential."""

import hashlib
import json
import secrets
from typing import Any

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40

JsonObject = dict[str, Any]


class Authenticator:
    def __init__(self) -> None:
        self.origin = "https://berm.example"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_credential(self, options: JsonObject) -> JsonObject:
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], HAS_CREDENTIAL_DATA)
            + bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_credential(self, options: JsonObject) -> JsonObject:
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"])
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def build_authenticator_data(self, relying_party_id: str, extra_flags: int = 0) -> bytes:
        # Synced passkeys report a constant sign count of zero.
        digest = hashlib.sha256(relying_party_id.encode()).digest()
        return digest + bytes([self.flags | extra_flags]) + bytes(4)

    def build_client_data(self, ceremony: str, options: JsonObject) -> bytes:
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def build_credential(self, **response: bytes) -> JsonObject:
        encoded_id = bytes_to_base64url(self.credential_id)
        return {
            "id": encoded_id,
            "rawId": encoded_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
