from typing import Any

from fastapi import APIRouter
from sqlalchemy import update

from deskline.company.models import Company, CompanyNumber
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.schemas import ApiModel
from dev.api.changes import convert_to_columns, publish_change

router = APIRouter()


class CompanyNumberRequest(ApiModel):
    number: str
    route_extension: str
    label: str = ""


@router.patch("/company", status_code=204)
async def update_company(
    body: dict[str, Any], context: ContextDependency, session: SessionDependency
) -> None:
    """Sets any columns, named in camelCase."""
    await session.execute(update(Company).values(convert_to_columns(body)))
    publish_change(context, session)


@router.post("/company-numbers", status_code=204)
async def create_company_number(body: CompanyNumberRequest, session: SessionDependency) -> None:
    session.add(CompanyNumber(**body.model_dump(by_alias=False)))
