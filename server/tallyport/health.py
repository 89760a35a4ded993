"""The health check, for load balancers and the app's reachability probe."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from tallyport.dependencies import DatabaseSession
from tallyport.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Return 200 when the database answers."""
    session.exec(select(1))
    return Health(status="ok")
