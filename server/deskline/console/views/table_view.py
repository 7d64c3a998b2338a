from abc import abstractmethod
from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager, suppress
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, func, select
from starlette.requests import Request
from starlette_admin import BaseModelView, RowActionsDisplayType, RowActionsPosition
from starlette_admin.exceptions import FormValidationError
from starlette_admin.filters import FilterGroup

from deskline.administration.forms import FieldError
from deskline.console.views.search import create_search_conditions, fold_text
from deskline.context import AppContext
from deskline.database import Base, DatabaseSession

Model = TypeVar("Model", bound=Base)

# The page number comes from the URL, and PostgreSQL rejects an offset that overflows.
MAX_OFFSET = 2**31 - 1


def parse_ids(values: Iterable[object]) -> list[UUID]:
    """Leaves out values that are not UUIDs, since they name no row."""
    ids = []
    for value in values:
        with suppress(ValueError):
            ids.append(UUID(str(value)))
    return ids


def create_sort_key(column: ColumnElement[Any], direction: str) -> ColumnElement[Any]:
    key = fold_text(column) if isinstance(column.type, Text) else column
    return key.desc() if direction == "desc" else key


class TableView(BaseModelView, Generic[Model]):
    """Lists the rows of one statement, and writes through the administration services."""

    model: type[Model]
    empty_text: str

    pk_attr = "id"
    page_size = 25
    column_visibility = False
    row_actions_display_type = RowActionsDisplayType.KEBAB
    row_actions_position = RowActionsPosition.AFTER_COLUMNS
    # The importers would bypass the services, and exported cells could hold live formulas.
    importers = ()
    exporters = ()

    def __init__(self, context: AppContext) -> None:
        self.context = context
        super().__init__()

    def create_statement(self) -> Select[*tuple[Any, ...]]:
        """Selects a column named after each field."""
        return select(self.model.__table__)

    @abstractmethod
    async def save_instance(
        self, session: DatabaseSession, instance: Model | None, values: dict[str, Any]
    ) -> Model:
        """Updates `instance`, or with None creates one. Raises FieldError."""

    async def delete_instance(self, session: DatabaseSession, instance: Model) -> None:
        await session.delete(instance)

    def can_view_detail(self, request: Request) -> bool:
        return False

    async def find_all(
        self,
        request: Request,
        skip: int = 0,
        limit: int = 100,
        q: str | None = None,
        sorts: Sequence[tuple[str, str]] | None = None,
        filters: FilterGroup | None = None,
    ) -> Sequence[Any]:
        statement = self.create_search_statement(q)
        columns = statement.selected_columns
        order = [create_sort_key(columns[name], direction) for name, direction in sorts or []]
        statement = statement.order_by(*order, columns.id).offset(min(skip, MAX_OFFSET))
        return await self._load_rows(statement.limit(limit if limit > 0 else None))

    async def count(
        self, request: Request, q: str | None = None, filters: FilterGroup | None = None
    ) -> int:
        rows = self.create_search_statement(q).subquery()
        [(row_count,)] = await self._load_rows(select(func.count()).select_from(rows))
        return int(row_count)

    async def find_by_pks(self, request: Request, pks: list[Any]) -> Sequence[Any]:
        statement = self.create_statement()
        return await self._load_rows(
            statement.where(statement.selected_columns.id.in_(parse_ids(pks)))
        )

    async def find_by_pk(self, request: Request, pk: object) -> object | None:
        return next(iter(await self.find_by_pks(request, [pk])), None)

    async def create(self, request: Request, data: dict[str, Any]) -> Model:
        async with self._open_form_session() as session:
            return await self.save_instance(session, None, data)

    async def edit(self, request: Request, pk: object, data: dict[str, Any]) -> Model:
        async with self._open_form_session() as session:
            instance = await session.get_one(self.model, self.parse_primary_key(pk))
            return await self.save_instance(session, instance, data)

    async def delete(self, request: Request, pks: list[Any]) -> int:
        async with self.context.database.open_session() as session:
            instances = await self.load_instances(session, pks)
            for instance in instances:
                await self.delete_instance(session, instance)
        return len(instances)

    def parse_primary_key(self, pk: object) -> object:
        return UUID(str(pk))

    async def load_instances(self, session: DatabaseSession, pks: list[Any]) -> Sequence[Model]:
        is_selected = self.model.__table__.c.id.in_(parse_ids(pks))
        return (await session.scalars(select(self.model).where(is_selected))).all()

    def create_search_statement(self, query: str | None) -> Select[*tuple[Any, ...]]:
        statement = self.create_statement()
        columns = [statement.selected_columns[name] for name in self.searchable_fields or ()]
        return statement.where(*create_search_conditions(columns, query or ""))

    async def _load_rows(self, statement: Select[*tuple[Any, ...]]) -> Sequence[Any]:
        async with self.context.database.open_session() as session:
            return (await session.execute(statement)).all()

    @asynccontextmanager
    async def _open_form_session(self) -> AsyncIterator[DatabaseSession]:
        try:
            async with self.context.database.open_session() as session:
                yield session
        except FieldError as error:
            raise FormValidationError(dict(error.messages.items())) from None
