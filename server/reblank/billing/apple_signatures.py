"""Verifies the JSON Web Signatures in which the App Store wraps its data."""

from base64 import b64decode
from datetime import datetime

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime

from reblank.billing.store_api import Model, StoreModel
from reblank.billing.verifier import InvalidReceiptError

# Apple's root also issues developers' certificates. These extensions mark the App Store's own.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# ValueError includes base64, DER and pydantic errors.
MALFORMED_SIGNATURE_ERRORS = (
    InvalidSignature,
    KeyError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedPayload(StoreModel):
    signed_date: AwareDatetime


def verify_signed_data(model: type[Model], signed_data: str, root: x509.Certificate) -> Model:
    """Return the payload of `signed_data` if the App Store signed it under `root`."""
    try:
        # The chain's third certificate is the sender's copy of the root, which proves nothing.
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(b64decode(certificate))
            for certificate in jwt.get_unverified_header(signed_data)["x5c"]
        )
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("The leaf certificate has no elliptic-curve key.")
        payload = jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        signed_date = SignedPayload.model_validate(payload).signed_date
        check_validity_periods([leaf, intermediate, root], signed_date)
        return model.model_validate(payload)
    except MALFORMED_SIGNATURE_ERRORS as error:
        raise InvalidReceiptError(f"Verification failed with {type(error).__name__}.") from error


def check_validity_periods(chain: list[x509.Certificate], signed_date: datetime) -> None:
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("A certificate was not valid at signedDate.")
