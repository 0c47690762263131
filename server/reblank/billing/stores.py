"""Creates a verifier for each store that the environment configures."""

from reblank.billing.app_store import AppStoreSettings, AppStoreVerifier
from reblank.billing.play_store import PlayStoreSettings, PlayStoreVerifier
from reblank.billing.verifier import Store, StoreVerifier
from reblank.config import EnvironmentSettings


class StoreSettings(EnvironmentSettings, env_nested_delimiter="__"):
    """A store is optional, but one that has some of its variables needs all of them."""

    app_store: AppStoreSettings | None = None
    play_store: PlayStoreSettings | None = None


def create_store_verifiers(settings: StoreSettings) -> dict[Store, StoreVerifier]:
    verifiers: dict[Store, StoreVerifier] = {}
    if settings.app_store:
        verifiers[Store.APPLE] = AppStoreVerifier(settings.app_store)
    if settings.play_store:
        verifiers[Store.GOOGLE] = PlayStoreVerifier(settings.play_store)
    return verifiers
