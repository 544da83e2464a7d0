"""For `manage.py` only: adds the sample data commands. The server runs on its own settings."""

from baton.config.settings import *  # noqa: F403 (Django reads settings from module attributes)
from baton.config.settings import INSTALLED_APPS

INSTALLED_APPS.extend(["dev.sample_data", "bench.dataset", "bench.drafts", "bench.speed"])
