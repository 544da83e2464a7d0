"""Settings for every environment. A variable that has no default is required."""

import os
from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from corsheaders.defaults import default_headers
from django.core.exceptions import ImproperlyConfigured
from psycopg_pool import ConnectionPool

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]

# Security

DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY: str = env.str("SECRET_KEY")
if len(SECRET_KEY) < 50:
    raise ImproperlyConfigured(f"SECRET_KEY has {len(SECRET_KEY)} characters; the minimum is 50.")
SECRET_KEY_FALLBACKS: list[str] = env.list("SECRET_KEY_FALLBACKS", default=[])

PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
_public_host = urlsplit(PUBLIC_URL).hostname
_uses_https = PUBLIC_URL.startswith("https://")
if not _uses_https and _public_host not in {"localhost", "127.0.0.1"}:
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://; got {PUBLIC_URL!r}.")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[_public_host, "localhost", "127.0.0.1"])
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CSRF_FAILURE_VIEW = "baton.console.views.errors.render_csrf_failure"
CSRF_COOKIE_SECURE = _uses_https
SESSION_COOKIE_SECURE = _uses_https
SECURE_SSL_REDIRECT = _uses_https
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = [*default_headers, "x-organization-id"]
DATA_UPLOAD_MAX_MEMORY_SIZE = 4 * 1024 * 1024

# Each rate is "<request count>/<window in seconds>".
RATE_LIMITS: dict[str, str] = {
    "code_per_email": env.str("RATE_CODE_PER_EMAIL", default="5/900"),
    "password_per_email": env.str("RATE_PASSWORD_PER_EMAIL", default="10/900"),
    "sign_in_per_address": env.str("RATE_SIGN_IN_PER_ADDRESS", default="100/900"),
    "invitation_per_member": env.str("RATE_INVITATION_PER_MEMBER", default="5/3600"),
    "visitor_per_address": env.str("RATE_VISITOR_PER_ADDRESS", default="30/3600"),
    "message_per_visitor": env.str("RATE_MESSAGE_PER_VISITOR", default="30/60"),
    "request_per_visitor": env.str("RATE_REQUEST_PER_VISITOR", default="300/60"),
}

# Django

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "corsheaders",
    "drf_spectacular",
    "baton.common",
    "baton.accounts",
    "baton.organizations",
    "baton.events",
    "baton.members",
    "baton.attachments",
    "baton.customers",
    "baton.conversations",
    "baton.notifications",
    "baton.assistant",
    "baton.notes",
    "baton.customer_tasks",
    "baton.leads",
    "baton.saved_replies",
    "baton.search",
    "baton.webchat",
    "baton.whatsapp",
    "baton.realtime",
    "baton.console",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    # It sets Content-Length, without which every response is chunked and ends one write later.
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
APPEND_SLASH = False
ROOT_URLCONF = "baton.config.urls"
AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
MESSAGE_STORAGE = "django.contrib.messages.storage.cookie.CookieStorage"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Spanish"), ("pt-br", "Portuguese (Brazil)")]
LOCALE_PATHS = [BASE_DIR / "locale"]
TIME_ZONE = "UTC"
STATIC_URL = "/static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
_log_level = env.str("LOG_LEVEL", default="WARNING")
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "line": {
            "class": "baton.common.log_format.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "line", "level": _log_level}
    },
    # Below WARNING, other libraries log signed URLs and socket frames.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "baton": {"level": _log_level},
        "celery": {"level": _log_level},
        "django": {"handlers": []},
        "django.request": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        # Request lines contain search terms and single-use links.
        "uvicorn.access": {"handlers": [], "propagate": False},
        "uvicorn.error": {"level": "INFO"},
    },
}

# PostgreSQL

WEB_THREADS: int = env.int("WEB_THREADS", default=8)
DATABASES = {"default": env.db_url("DATABASE_URL", engine="baton.common.database")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=WEB_THREADS + 4),
    "timeout": 10,
    # The delay between attempts doubles until this time. `check` then starts a new series.
    "reconnect_timeout": 3,
    "reconnect_failed": ConnectionPool.check,
}
# PostgreSQL spends longer planning most of these statements than executing them.
DATABASES["default"]["OPTIONS"].update(server_side_binding=True, prepare_threshold=2)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis and Celery

REDIS_URL: str = env.str("REDIS_URL")
# Redis pub/sub ignores the database number, so installations that share Redis need a prefix each.
REDIS_PREFIX: str = env.str("REDIS_PREFIX", default="baton")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_PREFIX},
    }
}
CELERY_BROKER_URL = REDIS_URL
# A request does not wait for an unreachable broker: the scheduler re-enqueues overdue work.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_PREFIX}:",
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 1,
    # Rows record due work, so Redis need not redeliver tasks. With redelivery on, a worker that
    # holds a delayed task exits with an AttributeError when Redis restarts (Celery 5.7).
    "ack_emulation": False,
}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_QUEUES: dict[str, dict[str, str]] = {
    name: {"exchange": name, "routing_key": name} for name in ("default", "drafts", "media")
}
# The prefork pool would close the database pool around every task.
CELERY_WORKER_POOL = "threads"
CELERY_WORKER_CONCURRENCY = 8
CELERY_WORKER_PREFETCH_MULTIPLIER = 32
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
_task_intervals_in_seconds = {
    "baton.accounts.tasks.enqueue_overdue_sign_in_codes": 15,
    "baton.accounts.tasks.delete_expired_credentials": 3600,
    "baton.assistant.tasks.delete_expired_unanswered_questions": 3600,
    "baton.assistant.tasks.enqueue_overdue_replies": 5,
    "baton.common.tasks.delete_expired_rate_counters": 3600,
    "baton.console.tasks.delete_expired_template_links": 3600,
    "baton.conversations.tasks.delete_unsent_attachments": 60,
    "baton.conversations.tasks.enqueue_overdue_deliveries": 5,
    "baton.customer_tasks.tasks.enqueue_due_notifications": 10,
    "baton.events.tasks.delete_expired_events": 3600,
    "baton.members.tasks.enqueue_overdue_invitations": 15,
    "baton.notifications.tasks.delete_expired_rows": 3600,
    "baton.notifications.tasks.enqueue_overdue_notifications": 5,
    "baton.whatsapp.tasks.delete_expired_updates": 3600,
    "baton.whatsapp.tasks.enqueue_overdue_work": 5,
}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval}}
    for task, interval in _task_intervals_in_seconds.items()
}

# E-mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Baton <baton@{_public_host}>")

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["baton.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["baton.accounts.authentication.HasSessionToken"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["baton.common.parsers.JSONParser"],
    "DEFAULT_PAGINATION_CLASS": "baton.common.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "baton.common.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "baton.common.error_responses.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Baton API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, so that two fields named "status" or "kind" need no global names.
    "POSTPROCESSING_HOOKS": ["baton.realtime.schema.add_socket_payloads"],
}

# Language model

AI_BASE_URL: str = env.str("AI_BASE_URL", default="").rstrip("/")
AI_MODEL: str = env.str("AI_MODEL", default="")
AI_API_KEY: str = env.str("AI_API_KEY", default="")
AI_TIMEOUT_SECONDS: float = env.float("AI_TIMEOUT_SECONDS", default=30)
if bool(AI_BASE_URL) != bool(AI_MODEL):
    raise ImproperlyConfigured("AI_BASE_URL and AI_MODEL must be set together.")
if AI_BASE_URL and urlsplit(AI_BASE_URL).scheme not in {"http", "https"}:
    raise ImproperlyConfigured("AI_BASE_URL must start with http:// or https://.")

# Baton

CHANNEL_BACKENDS = {
    "web": "baton.webchat.backend.WebchatBackend",
    "whatsapp": "baton.whatsapp.backend.CloudApiBackend",
}
DRAFT_GENERATOR = "baton.assistant.generators.default.generate_default_draft"
# The generator's matrices are small: more BLAS threads would only compete with other tasks.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
PUSH_RELAY_URL: str = env.str("PUSH_RELAY_URL", default="").rstrip("/")
PUSH_RELAY_TOKEN: str = env.str("PUSH_RELAY_TOKEN", default="")
PUSH_IOS_BUNDLE_ID: str = env.str("PUSH_IOS_BUNDLE_ID", default="app.baton.inbox")
SOCKET_RECHECK_SECONDS: float = env.float("SOCKET_RECHECK_SECONDS", default=10)
WHATSAPP_GRAPH_URL: str = env.str(
    "WHATSAPP_GRAPH_URL", default="https://graph.facebook.com/v26.0"
).rstrip("/")
