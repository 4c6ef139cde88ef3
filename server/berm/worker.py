"""Production entry point: `celery -A berm.worker worker --beat`."""

from berm.delivery.push_gateway import RelayPushGateway
from berm.delivery.tasks import create_worker
from berm.settings import Settings

settings = Settings()
app = create_worker(settings, RelayPushGateway(settings.push_relay_url))
