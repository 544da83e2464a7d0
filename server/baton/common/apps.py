from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CommonConfig(AppConfig):
    name = "baton.common"

    def ready(self) -> None:
        """Connect the signal receivers in each app's `receivers.py`."""
        autodiscover_modules("receivers")
