"""Floor routes. Building and unit responses include leases, so `liwan.occupancy` serves them."""

import uuid
from typing import Annotated

from fastapi import Query

from liwan.core.paging import Page
from liwan.core.routing import create_router
from liwan.properties import floors
from liwan.properties.access import CanCreate, CanDelete, CanEdit, CanView
from liwan.properties.schemas import FloorInput, FloorQuery, FloorResponse, FloorUpdate

router = create_router("/floors", "Floor")
ROUTERS = [router]


@router.get("", response_model=Page[FloorResponse])
async def list_floors(context: CanView, query: Annotated[FloorQuery, Query()]) -> object:
    return await floors.list_floors(context, query)


@router.post("", status_code=201, response_model=FloorResponse)
async def create_floor(context: CanCreate, body: FloorInput) -> object:
    floor = await floors.create_floor(context, body)
    return await floors.get_floor(context, floor.id)


@router.get("/{id}", response_model=FloorResponse)
async def get_floor(context: CanView, id: uuid.UUID) -> object:
    return await floors.get_floor(context, id)


@router.patch("/{id}", response_model=FloorResponse)
async def update_floor(context: CanEdit, id: uuid.UUID, body: FloorUpdate) -> object:
    await floors.update_floor(context, id, body)
    return await floors.get_floor(context, id)


@router.delete("/{id}", status_code=204)
async def delete_floor(context: CanDelete, id: uuid.UUID) -> None:
    await floors.delete_floor(context, id)
