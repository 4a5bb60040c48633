import uuid
from typing import Annotated

from fastapi import Query

from liwan.companies.access import AnyMember, Owner
from liwan.company_holidays import service
from liwan.company_holidays.schemas import (
    HolidayBatchInput,
    HolidayInput,
    HolidayQuery,
    HolidayResponse,
    HolidaySuggestion,
    HolidayUpdate,
    SuggestionQuery,
)
from liwan.core.paging import Page
from liwan.core.routing import create_router

router = create_router("/holidays", "Holiday")
ROUTERS = [router]


@router.get("", response_model=Page[HolidayResponse])
async def list_holidays(context: AnyMember, query: Annotated[HolidayQuery, Query()]) -> object:
    return await service.list_holidays(context, query)


@router.post("", status_code=201, response_model=HolidayResponse)
async def create_holiday(context: Owner, body: HolidayInput) -> object:
    return await service.create_holiday(context, body)


@router.post("/batch", status_code=201, response_model=Page[HolidayResponse])
async def create_holidays(context: Owner, body: HolidayBatchInput) -> object:
    return {"items": await service.create_holidays(context, body.items), "next_cursor": None}


@router.get("/suggestions", response_model=Page[HolidaySuggestion])
async def list_holiday_suggestions(
    context: Owner, query: Annotated[SuggestionQuery, Query()]
) -> object:
    return {"items": await service.list_suggestions(context, query.year), "next_cursor": None}


@router.get("/{id}", response_model=HolidayResponse)
async def get_holiday(context: AnyMember, id: uuid.UUID) -> object:
    return await service.get_holiday(context, id)


@router.patch("/{id}", response_model=HolidayResponse)
async def update_holiday(context: Owner, id: uuid.UUID, body: HolidayUpdate) -> object:
    return await service.update_holiday(context, id, body)


@router.delete("/{id}", status_code=204)
async def delete_holiday(context: Owner, id: uuid.UUID) -> None:
    await service.delete_holiday(context, id)
