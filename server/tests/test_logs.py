import logging
from uuid import uuid4

import pytest
from celery import shared_task
from django.conf import settings
from django.db import IntegrityError, transaction
from django.urls import resolve
from django.utils.module_loading import import_string

from tests.factories import CustomerFactory

PRIVATE_TEXT = "private-text"


@pytest.fixture
def read_log(caplog):
    formatter = import_string(settings.LOGGING["formatters"]["line"]["class"])()
    return lambda: "\n".join(map(formatter.format, caplog.records))


@shared_task
def raise_private_error():
    raise ValueError(PRIVATE_TEXT)


def test_database_error_is_logged_without_values(organization, read_log):
    try:
        CustomerFactory.create_batch(2, wa_id=PRIVATE_TEXT)
    except IntegrityError:
        logging.getLogger("baton").exception("Failed")

    assert "UniqueViolation: constraint customer_unique_wa_id" in read_log()
    assert PRIVATE_TEXT not in read_log()


def test_task_failure_is_logged_without_message(db, read_log):
    raise_private_error.apply()

    assert "in raise_private_error" in read_log()
    assert PRIVATE_TEXT not in read_log()


@pytest.mark.django_db(transaction=True)
def test_commit_callback_failure_is_logged_without_message(read_log):
    transaction.on_commit(lambda: int(PRIVATE_TEXT), robust=True)

    assert "ValueError" in read_log()
    assert PRIVATE_TEXT not in read_log()


def test_connection_error_keeps_its_message(read_log):
    logging.getLogger("baton").error("Failed", exc_info=ConnectionRefusedError("port 25"))

    assert "ConnectionRefusedError: port 25" in read_log()


def test_request_path_is_logged_as_pattern(rf, read_log):
    request = rf.get(f"/console/{uuid4()}/template-links/{PRIVATE_TEXT}")
    request.resolver_match = resolve(request.path)

    logging.getLogger("django.request").error("%s", request.path, extra={"request": request})

    assert read_log() == "/console/<uuid:org_id>/template-links/<slug:token>"
