from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy.types import TypeDecorator

import hourlay
from hourlay.columns import Base
from hourlay.config import DatabaseSettings
from hourlay.database import create_database_engine


def import_models() -> None:
    for path in sorted(Path(hourlay.__file__).parent.glob("*/models.py")):
        import_module(f"hourlay.{path.parent.name}.models")


def render_item(kind: str, item: object, autogen: AutogenContext) -> str | Literal[False]:
    """Write a custom type as its SQL type, so that migrations import no application code."""
    if kind != "type" or not isinstance(item, TypeDecorator):
        return False
    if "mysql" in type(item.impl).__module__:
        autogen.imports.add("from sqlalchemy.dialects import mysql")
        return f"mysql.{item.impl!r}"
    return f"sa.{item.impl!r}"


def run_migrations() -> None:
    # Callers in Python pass their settings. The `alembic` command reads the environment.
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_database_engine(settings)
    with engine.connect() as connection:
        context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()
    engine.dispose()


import_models()
run_migrations()
