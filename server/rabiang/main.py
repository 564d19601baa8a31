"""Production API entry: `uvicorn rabiang.main:app`."""

from rabiang.app import create_app
from rabiang.core.garbage_collection import configure_garbage_collector
from rabiang.core.request_log import configure_logging
from rabiang.core.settings import Settings
from rabiang.production import create_production_adapters

configure_logging()
settings = Settings()
app = create_app(settings, create_production_adapters(settings))
configure_garbage_collector()
