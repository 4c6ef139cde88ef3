"""Run `python -m berm.restore` after restoring a database backup, before the API starts."""

import asyncio

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from berm.accounts.models import SignInCode
from berm.database import create_engine
from berm.delivery.models import OutgoingEmail, OutgoingPush
from berm.organisations.models import Organisation
from berm.passkeys.models import PasskeyChallenge
from berm.settings import DatabaseSettings

# These rows may have been used or delivered after the backup was made.
SINGLE_USE_MODELS = (SignInCode, PasskeyChallenge, OutgoingEmail, OutgoingPush)


async def finish_restore(settings: DatabaseSettings) -> int:
    """Give each organisation a new feed epoch, and return the organisation count.

    Phones hold versions that the restored counters will issue again, so they must rebuild.
    """
    engine = create_engine(settings)
    async with AsyncSession(engine) as session, session.begin():
        for model in SINGLE_USE_MODELS:
            await session.execute(delete(model))
        org_ids = await session.scalars(
            update(Organisation)
            .values(feed_epoch=func.gen_random_uuid())
            .returning(Organisation.id)
        )
        organisation_count = len(org_ids.all())
    await engine.dispose()
    return organisation_count


if __name__ == "__main__":
    count = asyncio.run(finish_restore(DatabaseSettings()))
    print(f"Regenerated the feed epoch of {count} organisation(s).")
