import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "apple_team_id": "ABCDE12345",
            "android_certificate_fingerprints": [":".join(["FF"] * 32)],
        }
    )
