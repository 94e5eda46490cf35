"""Reads response schemas straight from columns, which is several times faster than via entities."""

from collections.abc import Callable, Sequence
from typing import Any

from sqlalchemy import JSON, ColumnElement, Select, SQLColumnExpression, func
from sqlalchemy.orm import Bundle

from byway.common.schemas import ApiModel


class SchemaBundle[SchemaT: ApiModel](Bundle[SchemaT]):
    """Yields one `schema` instance per row. Each column is named after the field that it fills."""

    def __init__(self, schema: type[SchemaT], *columns: SQLColumnExpression[Any]) -> None:
        super().__init__(schema.__name__, *columns)
        self._schema = schema

    def create_row_processor[RowT](
        self, query: object, procs: Sequence[Callable[[RowT], object]], labels: Sequence[str]
    ) -> Callable[[RowT], SchemaT]:
        readers = list(zip(labels, procs, strict=True))
        return lambda row: self._schema.model_validate({name: read(row) for name, read in readers})


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.json_build_object(*(item for pair in columns.items() for item in pair), type_=JSON)


def build_json_array(statement: Select[Any]) -> ColumnElement[Any]:
    """Collect the one column of `statement`, in its order."""
    return func.to_json(func.array(statement.scalar_subquery()), type_=JSON)
