"""Keeps message text and secrets out of the log."""

import copy
import logging
import traceback

import kombu.exceptions
import psycopg
import redis
from django.core.exceptions import ImproperlyConfigured
from django.http import HttpRequest

# These describe the infrastructure. Any other exception's message may quote a row or a request.
INFRASTRUCTURE_ERRORS = (
    ImproperlyConfigured,
    OSError,
    kombu.exceptions.OperationalError,
    psycopg.OperationalError,
    redis.ConnectionError,
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception as its type and stack, and a request's path as its URL pattern."""

    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        redacted = copy.copy(record)
        redacted.exc_info = redacted.exc_text = None
        if isinstance(record.args, tuple) and error:
            redacted.args = tuple(
                _describe_error(error) if value is error else value for value in record.args
            )
        elif isinstance(record.args, dict) and error:
            # Celery passes the repr of a task's exception as `exc`.
            redacted.args = record.args | {"exc": _describe_error(error)}

        line = super().format(redacted)
        request = getattr(record, "request", None)
        if isinstance(request, HttpRequest) and request.resolver_match:
            line = line.replace(request.path, f"/{request.resolver_match.route}")
        return f"{line}\n{_format_error_chain(error)}" if error else line


def _describe_error(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        first_line, _, _ = str(error).partition("\n")
        return f"{name}: {first_line}"
    if isinstance(error, psycopg.Error) and error.diag.constraint_name:
        return f"{name}: constraint {error.diag.constraint_name}"
    return name


def _format_error_chain(error: BaseException) -> str:
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return "\n".join(map(_format_traceback, reversed(chain)))


def _format_traceback(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"Traceback (most recent call last):\n{stack}{_describe_error(error)}"
