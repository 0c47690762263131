"""A certificate chain shaped like the App Store's, under a root that the tests create."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from reblank.clock import get_current_time

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


@dataclass(frozen=True)
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_identity(
    name: str, issuer: Identity | None = None, oid: str | None = None, remaining_days: int = 30
) -> Identity:
    """Without `issuer`, the certificate is self-signed."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=365))
        .not_valid_after(get_current_time() + timedelta(days=remaining_days))
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


@dataclass(frozen=True)
class Chain:
    leaf: Identity
    intermediate: Identity
    root: Identity

    def sign(self, payload: dict[str, Any]) -> str:
        certificates = [
            b64encode(identity.certificate.public_bytes(Encoding.DER)).decode()
            for identity in (self.leaf, self.intermediate, self.root)
        ]
        claims = {"signedDate": get_milliseconds(days=0), **payload}
        key = jwt.Key.load(self.leaf.key, "ES256")
        return jwt.encode(claims, key, algorithm="ES256", headers={"x5c": certificates})


def create_chain(
    root: Identity | None = None,
    intermediate_oid: str | None = INTERMEDIATE_OID,
    leaf_oid: str | None = LEAF_OID,
    leaf_remaining_days: int = 30,
) -> Chain:
    root = root or create_identity("Root")
    intermediate = create_identity("Intermediate", root, intermediate_oid)
    leaf = create_identity("Leaf", intermediate, leaf_oid, leaf_remaining_days)
    return Chain(leaf, intermediate, root)


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def get_milliseconds(days: float) -> int:
    """Return the time `days` from now, in the App Store's format."""
    return int((get_current_time() + timedelta(days=days)).timestamp() * 1000)
