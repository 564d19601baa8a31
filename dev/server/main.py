"""Development entry of the API (`app`) and of the worker (`celery`)."""

from dev.server.adapters import create_development_adapters
from dev.server.settings import load_development_settings
from rabiang.app import create_app
from rabiang.sweeps import create_celery

settings = load_development_settings()
adapters = create_development_adapters(settings)
app = create_app(settings, adapters)
celery = create_celery(settings, adapters)
