from datetime import timedelta
from ipaddress import ip_address, ip_network

from fastapi import Request

from berm.context import Context, Now, Session
from berm.rate_limits.service import RateLimit, consume_rate_limit

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(host: str) -> str:
    """An IPv6 subscriber controls a whole /64, so its addresses share one limit."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if address.version == 4:
        return host
    return str(
        address.ipv4_mapped or ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


async def limit_by_ip_address(
    request: Request, session: Session, context: Context, now: Now
) -> None:
    """For routes that store a row for an anonymous caller.

    uvicorn sets `request.client` from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS.
    """
    limit = RateLimit(
        "sign_in_requests_per_ip", context.settings.sign_in_requests_per_ip, timedelta(hours=1)
    )
    host = request.client.host if request.client else ""
    await consume_rate_limit(session, limit, get_client_network(host), now)
