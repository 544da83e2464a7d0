import pytest
from django.utils import timezone

from baton.assistant.tests.factories import KnowledgeEntryFactory
from baton.whatsapp.tests.factories import BusinessNumberFactory


def test_checklist_starts_with_no_step_done(admin_console):
    assert "0 of 3 done" in admin_console.get_page("home").text


@pytest.mark.parametrize("field_name", ["webhook_verified_at", "last_webhook_at"])
def test_checklist_counts_number_that_meta_has_called(admin_console, field_name):
    BusinessNumberFactory(**{field_name: timezone.now()})

    assert "1 of 3 done" in admin_console.get_page("home").text


def test_checklist_omits_number_without_webhook(admin_console):
    BusinessNumberFactory()

    assert "0 of 3 done" in admin_console.get_page("home").text


def test_checklist_counts_finished_steps(admin_console, agent):
    KnowledgeEntryFactory()

    assert "2 of 3 done" in admin_console.get_page("home").text


@pytest.mark.parametrize("url_name", ["member-invite", "entry-new"])
def test_unfinished_step_opens_its_form(admin_console, url_name):
    assert admin_console.build_url(url_name) in admin_console.get_page("home").text


def test_paused_automation_is_shown(supervisor_console):
    supervisor_console.submit_form("automation-pause")

    assert "Automation is paused." in supervisor_console.get_page("home").text
