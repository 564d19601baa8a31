"""Production worker entry: `celery --app rabiang.worker worker` and `... beat`."""

from rabiang.core.request_log import configure_logging
from rabiang.core.settings import Settings
from rabiang.production import create_production_adapters
from rabiang.sweeps import create_celery

configure_logging()
settings = Settings()
celery = create_celery(settings, create_production_adapters(settings))
