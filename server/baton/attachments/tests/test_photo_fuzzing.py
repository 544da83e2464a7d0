from contextlib import suppress

import pytest
from hypothesis import given, strategies

from baton.attachments.photos import normalize_photo
from baton.attachments.tests.factories import encode_camera_photo
from baton.common.errors import ServiceError
from tests.fuzzing import configure_fuzzing


@pytest.mark.filterwarnings("ignore::UserWarning")
@configure_fuzzing(example_count=200)
@given(
    strategies.dictionaries(
        strategies.integers(0, 200), strategies.integers(0, 255), min_size=1, max_size=4
    )
)
def test_corrupt_metadata_is_dropped_or_refused(bytes_by_offset):
    content = bytearray(encode_camera_photo((64, 48)))
    for offset, value in bytes_by_offset.items():
        content[offset] = value

    with suppress(ServiceError):
        assert b"Exif" not in normalize_photo(bytes(content)).content
