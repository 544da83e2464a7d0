"""The production settings, with a database and a Redis prefix for this test process alone."""

import os
import tempfile

RUN_NAME = f"baton_test_{os.getpid()}"

os.environ.setdefault("DATABASE_URL", "postgresql:///baton_dev")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/1")
os.environ.update(
    EMAIL_URL="memorymail://",
    MEDIA_ROOT=f"{tempfile.gettempdir()}/{RUN_NAME}",
    PUBLIC_URL="http://localhost:8000",
    REDIS_PREFIX=RUN_NAME,
    SECRET_KEY="test-" * 10,
    WHATSAPP_GRAPH_URL="http://127.0.0.1:9/graph",
)

from baton.config.settings import *  # noqa: E402, F403 (it reads the environment set above)

DATABASES["default"]["TEST"] = {"NAME": RUN_NAME}  # noqa: F405 (from the star import)
INSTALLED_APPS.append("tests")  # noqa: F405 (for its flush command)
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Tests do not run collectstatic, so there is no directory and no manifest.
STATIC_ROOT = ""
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}  # noqa: F405 (from the star import)
