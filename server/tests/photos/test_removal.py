import pytest


async def test_removal_deletes_the_row_and_both_files(api, report, list_files):
    photo = await api.add_photo(report)

    response = await api.remove_photo(photo)

    assert (response.json()["photos"], list_files()) == ([], [])


async def test_removing_a_photo_that_a_colleague_removed_first_succeeds(api, create_api, report):
    photo = await api.add_photo(report)
    await (await create_api("manager")).remove_photo(photo)

    response = await api.remove_photo(photo)

    assert (response.status_code, response.json()["photos"]) == (200, [])


@pytest.mark.parametrize("role", ["inspector", "planner", "field"])
async def test_a_contributor_removes_their_own_photo(create_api, report, role):
    member_api = await create_api(role)
    photo = await member_api.add_photo(report)

    response = await member_api.remove_photo(photo)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [
        ("admin", 200),
        ("manager", 200),
        ("inspector", 403),
        ("planner", 403),
        ("field", 403),
        ("viewer", 403),
    ],
)
async def test_removing_a_colleagues_photo_by_role(api, create_api, report, role, expected_status):
    photo = await api.add_photo(report)
    member_api = await create_api(role)

    response = await member_api.remove_photo(photo)

    assert response.status_code == expected_status
