"""Settings with localhost defaults. The environment and `.env` override them."""

from pathlib import Path
from typing import Any

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from liwan.core.settings import Settings

REPOSITORY_ROOT = Path(__file__).parents[2]


class DevSettings(Settings):
    model_config = SettingsConfigDict(
        env_file=REPOSITORY_ROOT / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://localhost/liwan_dev"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("development-only-key-0123456789-abcdef")
    storage_directory: Path = REPOSITORY_ROOT / "storage"
    # Tests and screenshots send requests faster than a person does.
    max_requests_per_minute: int = 100_000


def load_dev_settings(**overrides: Any) -> Settings:
    return DevSettings(**overrides)
