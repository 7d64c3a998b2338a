from sqlalchemy.ext.asyncio import AsyncSession

from deskline.company.models import COMPANY_ID, Company


async def get_company(session: AsyncSession) -> Company:
    return await session.get_one(Company, COMPANY_ID)
