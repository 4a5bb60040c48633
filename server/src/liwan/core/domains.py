"""Finds the conventional modules of the domain packages."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType
from typing import Literal

import liwan


def import_domain_modules(name: Literal["models", "router", "tasks"]) -> list[ModuleType]:
    """Import `liwan.<package>.<name>` from each package that has it, in alphabetical order."""
    packages = (module.name for module in pkgutil.iter_modules(liwan.__path__) if module.ispkg)
    paths = (f"liwan.{package}.{name}" for package in packages)
    return [importlib.import_module(path) for path in paths if importlib.util.find_spec(path)]


def import_all_models() -> None:
    """Register every table in `Base.metadata`."""
    import_domain_modules("models")
    for name in ("counters", "idempotency", "rate_limits"):
        importlib.import_module(f"liwan.core.{name}")
