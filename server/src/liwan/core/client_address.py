"""The address by which rate limits count a client."""

from collections.abc import Mapping
from ipaddress import IPv6Address, IPv6Network
from typing import Any

# One subscriber has a whole network of this size, and can send each request from another address.
IPV6_PREFIX_LENGTH = 64


def get_client_address(scope: Mapping[str, Any]) -> str:
    """Return the IPv4 address or the IPv6 network of the ASGI `scope`'s client."""
    host: str = scope["client"][0] if scope.get("client") else ""
    if ":" not in host:
        return host
    try:
        address = IPv6Address(host)
    except ValueError:
        # Uvicorn passes on a trusted proxy's X-Forwarded-For without validation.
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
