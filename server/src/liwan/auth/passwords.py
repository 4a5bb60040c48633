"""Argon2 password hashes, computed off the event loop."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

# Each hash takes 64 MiB, so the thread count bounds the memory.
HASH_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hash")
PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASH_EXECUTOR, PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time with `password_hash=None`, so that timing reveals no account."""

    def compare_hash() -> bool:
        return PASSWORD_CONTEXT.verify(password, password_hash or get_random_password_hash())

    return await asyncio.get_running_loop().run_in_executor(HASH_EXECUTOR, compare_hash)


@cache
def get_random_password_hash() -> str:
    return PASSWORD_CONTEXT.hash(secrets.token_hex())
