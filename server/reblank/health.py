from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from reblank.schemas import ApiModel
from reblank.services import get_session

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Check that the API and its database respond."""
    get_session().execute(select(1))
    return Health(status="ok")
