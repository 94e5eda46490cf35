"""The declarative base and the column types that most tables share."""

import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# now() is constant within a transaction, which would leave its rows unordered.
CreationTime = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            datetime: DateTime(timezone=True),
            float: Double(),
            str: Text(),
            # Stored as text, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )
