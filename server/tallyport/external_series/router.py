from fastapi import APIRouter

router = APIRouter(tags=["external-series"])
