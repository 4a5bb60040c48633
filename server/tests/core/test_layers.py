"""The import order. The table of layers in docs/server.md is its only definition."""

import ast
import re

from dev.server.settings import REPOSITORY_ROOT

SOURCE_DIRECTORY = REPOSITORY_ROOT / "server" / "src" / "liwan"
LAYER_ROW_PATTERN = re.compile(r"^\| (\d+) \| (.*) \|$", re.MULTILINE)


def read_layers_by_package():
    rows = LAYER_ROW_PATTERN.findall((REPOSITORY_ROOT / "docs" / "server.md").read_text("utf-8"))
    return {name: int(layer) for layer, cell in rows for name in re.findall(r"`(\w+)`", cell)}


def iterate_imports(directory):
    """Yield the dotted path of each name that a module under `directory` imports."""
    for path in directory.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text("utf-8"))):
            if isinstance(node, ast.Import):
                yield from (alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                yield from (f"{node.module}.{alias.name}" for alias in node.names)


def list_imported_packages(package):
    names = iterate_imports(SOURCE_DIRECTORY / package)
    return {name.split(".")[1] for name in names if name.startswith("liwan.")} - {package}


def test_every_package_has_a_layer():
    packages = {path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")}

    assert packages == set(read_layers_by_package())


def test_package_imports_only_from_lower_layers():
    layers = read_layers_by_package()

    violations = [
        f"{package} imports {imported}"
        for package in layers
        for imported in list_imported_packages(package)
        if layers[imported] >= layers[package]
    ]

    assert violations == []


def test_source_imports_no_development_code():
    top_level_names = {name.split(".")[0] for name in iterate_imports(SOURCE_DIRECTORY)}

    assert top_level_names & {"benchmarks", "dev", "tests"} == set()
