from apiflask import APIBlueprint

from reblank.account.deletion import delete_user
from reblank.account.description import load_account
from reblank.account.schemas import Account
from reblank.auth.guards import load_current_user, lock_current_user, require_user_id, token_auth
from reblank.services import get_session

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(Account)
def get_account() -> Account:
    """Get the account, its VIP entitlement and its storage use."""
    return load_account(require_user_id())


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the account and all its data.

    From then on, each of its tokens gets 401 with the code `account_deleted`.
    """
    session = get_session()
    lock_current_user()
    delete_user(session, load_current_user())
    session.commit()
    return ""
