import pytest

from tests.reports.conftest import api, create_api, report

__all__ = ["api", "create_api", "report"]


@pytest.fixture
def list_files(settings, organisation):
    """Returns a function that lists the organisation's stored files."""
    return lambda: sorted((settings.media_directory / str(organisation.id)).rglob("*.jpg"))
