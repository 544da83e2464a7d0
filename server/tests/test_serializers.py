import pytest
from rest_framework import serializers

from baton.realtime.resources import RESOURCES
from tests.route_samples import ROW_FACTORIES

SAMPLED_RESOURCES = [resource for resource in RESOURCES if resource.name in ROW_FACTORIES]


@pytest.mark.parametrize("resource", SAMPLED_RESOURCES, ids=lambda resource: resource.name)
def test_serialized_row_equals_default_drf_output(resource, conversation):
    row = resource.list_rows().get(id=ROW_FACTORIES[resource.name](conversation).id)
    expected = serializers.Serializer.to_representation(resource.serializer_class(), row)

    assert resource.serializer_class.serialize_row(row) == expected
