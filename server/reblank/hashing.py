import hmac

from reblank.services import get_services


def compute_keyed_hash(value: str) -> str:
    """Hash a guessable value with SECRET_KEY, so that a database dump does not reveal it."""
    key = get_services().settings.secret_key.get_secret_value()
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()
