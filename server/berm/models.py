"""Imports every model, so that `Base.metadata` holds all tables and foreign keys resolve."""

import berm.accounts.models
import berm.activity.models
import berm.delivery.models
import berm.invitations.models
import berm.members.models
import berm.notifications.models
import berm.organisations.models
import berm.passkeys.models
import berm.positions.models
import berm.projects.models
import berm.rate_limits.models
import berm.reports.models  # noqa: F401
from berm.database import Base

metadata = Base.metadata
