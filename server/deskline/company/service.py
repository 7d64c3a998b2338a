from sqlalchemy.ext.asyncio import AsyncSession

from deskline.company.models import COMPANY_ID, Company


async def get_company(session: AsyncSession) -> Company:
    return await session.get_one(Company, COMPANY_ID)


async def lock_company(session: AsyncSession) -> Company:
    """Serializes administrative changes, whose uniqueness rules span several tables."""
    return await session.get_one(Company, COMPANY_ID, with_for_update=True, populate_existing=True)
