from datetime import UTC, datetime, timedelta

import pytest

from berm.organisations.models import Organisation
from berm.organisations.updating import store_logo_file
from berm.photos.files import store_photo_files
from berm.photos.orphans import delete_orphan_files
from tests.accounts.helpers import list_rows
from tests.photos.images import create_image


async def delete_orphans_after(context, duration):
    # File times come from the system clock.
    now = datetime.now(UTC) + duration
    async with context.create_session() as session:
        await delete_orphan_files(session, context.settings.media_directory, now)


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(1, 2), (8, 0)])
async def test_files_without_a_row_are_deleted_after_a_week(
    context, organisation, list_files, age_days, expected_file_count
):
    store_photo_files(context.settings.media_directory, organisation.id, create_image())

    await delete_orphans_after(context, timedelta(days=age_days))

    assert len(list_files()) == expected_file_count


async def test_the_files_of_a_stored_photo_are_kept(api, report, context, list_files):
    await api.add_photo(report)

    await delete_orphans_after(context, timedelta(days=365))

    assert len(list_files()) == 2


async def test_only_the_current_logo_is_kept(client, context, admin, organisation):
    media_directory = context.settings.media_directory
    store_logo_file(media_directory, organisation.id, create_image())
    await client.put("/organisation/logo", files={"file": create_image()}, headers=admin.headers)

    await delete_orphans_after(context, timedelta(days=8))

    [organisation] = await list_rows(context, Organisation)
    remaining_paths = list((media_directory / str(organisation.id)).glob("logos/*"))
    assert remaining_paths == [media_directory / organisation.logo_path]
