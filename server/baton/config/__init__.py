# Celery binds each shared_task to the application that exists when Django loads its settings.
from baton.config.celery import app as celery_app

__all__ = ["celery_app"]
