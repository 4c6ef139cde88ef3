from collections import Counter
from uuid import UUID, uuid5

from pydantic_core import to_json

from berm.imports.rows import ParsedRow


def derive_client_ids(org_id: UUID, rows: list[ParsedRow]) -> list[UUID]:
    """Give a row the same id in every import, so that a repeated import adds nothing.

    A reference counts with its position, since two source systems may both number from 1. Rows
    without one count by content, and the nth of several identical rows is its own report.
    """
    occurrences: Counter[bytes] = Counter()
    client_ids = []
    for row in rows:
        # Sorted, so that the answer about swapped coordinates does not change the id.
        position = sorted([round(row.lat, 5), round(row.lng, 5)])
        content = [row.source_title, row.description, row.source_created_at]
        key = to_json([position, row.reference or content])
        occurrences[key] += 1
        client_ids.append(uuid5(org_id, f"{key.decode()} {occurrences[key]}"))
    return client_ids
