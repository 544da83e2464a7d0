from uuid import uuid4

import pytest
from django.db.models import F

from baton.conversations.models import Message
from baton.organizations.compiled_queries import compile_query, compile_values_query
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership
from tests.factories import MembershipFactory, MessageFactory


@compile_query
def find_members(*, name):
    return Membership.objects.filter(display_name=name)


@compile_values_query
def list_names(*, member_ids):
    return Membership.objects.filter(id__in=member_ids).values_list("display_name")


def test_each_call_uses_its_own_arguments(agent, colleague):
    find_members(name=agent.display_name)

    assert find_members(name=colleague.display_name) == [colleague]


def test_each_organization_reads_its_own_rows(agent, other_organization):
    find_members(name=agent.display_name)

    with open_system_context(other_organization.id):
        other_member = MembershipFactory(org=other_organization, display_name=agent.display_name)

        assert find_members(name=agent.display_name) == [other_member]


def test_row_equals_that_of_queryset(organization):
    def list_messages():
        return Message.objects.annotate(mode=F("conversation__mode"))

    MessageFactory(content={"filename": "plan.pdf"})

    [row] = compile_query(list_messages)()

    assert vars(row) | {"_state": None} == vars(list_messages().get()) | {"_state": None}


def test_none_matches_no_row(agent):
    assert find_members(name=None) == []


def test_list_argument_can_change_its_length(agent):
    assert list_names(member_ids=[]) == []
    assert list_names(member_ids=[uuid4(), agent.id]) == [(agent.display_name,)]


def test_select_related_is_refused(organization):
    list_members = compile_query(lambda: Membership.objects.select_related("user"))

    with pytest.raises(TypeError, match="select_related"):
        list_members()
