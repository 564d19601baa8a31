"""Production API entry: `uvicorn rabiang.main:app`."""

import gc

from rabiang.app import create_app
from rabiang.core.request_log import configure_logging
from rabiang.core.settings import Settings
from rabiang.production import create_production_adapters

# With thousands of open sockets, the default of 700 makes the collector pause for whole seconds.
GC_ALLOCATION_THRESHOLD = 50_000

configure_logging()
settings = Settings()
app = create_app(settings, create_production_adapters(settings))
gc.freeze()
gc.set_threshold(GC_ALLOCATION_THRESHOLD)
