from io import BytesIO

import pytest
from PIL import Image

from baton.attachments.photos import MAX_PHOTO_BYTES, normalize_photo
from baton.attachments.tests.factories import encode_camera_photo, encode_image, upload_photo


def encode_with_declared_side(side):
    content = encode_image()
    dimensions_offset = content.index(b"\xff\xc0") + 5
    return content[:dimensions_offset] + side.to_bytes(2) * 2 + content[dimensions_offset + 4 :]


def upload_and_download(client, content):
    attachment_id = upload_photo(client, content).json()["id"]
    return Image.open(BytesIO(client.get(f"/attachments/{attachment_id}").getvalue()))


def test_camera_photo_is_downscaled_to_1600_px(agent_client):
    attachment = upload_photo(agent_client, encode_camera_photo((4032, 3024))).json()

    assert (attachment["width"], attachment["height"]) == (1200, 1600)


def test_photo_of_1600_px_keeps_its_dimensions(agent_client):
    assert upload_and_download(agent_client, encode_image((1600, 1600))).size == (1600, 1600)


def test_rotated_photo_is_stored_upright(agent_client):
    image = upload_and_download(agent_client, encode_camera_photo((4032, 3024)))

    top_right_pixel = image.getpixel((image.width - 1, 0))
    assert top_right_pixel == pytest.approx((255, 0, 0), abs=5)


def test_stored_photo_has_no_metadata(agent_client):
    image = upload_and_download(agent_client, encode_camera_photo((64, 48)))

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_data_after_image_is_dropped():
    assert b"<script>" not in normalize_photo(encode_image() + b"<script>").content


@pytest.mark.parametrize("mode", ["RGB", "L", "CMYK"])
def test_small_photo_keeps_its_dimensions(agent_client, mode):
    assert upload_and_download(agent_client, encode_image(mode=mode)).size == (64, 48)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "invalid", id="empty"),
        pytest.param(b"<html></html>", "photo_not_jpeg", id="html"),
        pytest.param(encode_image(image_format="PNG"), "photo_not_jpeg", id="png"),
        pytest.param(encode_image((800, 600))[:-2000], "photo_corrupt", id="truncated"),
        pytest.param(encode_with_declared_side(6000), "photo_dimensions", id="36 megapixels"),
        pytest.param(encode_with_declared_side(65000), "photo_dimensions", id="4 gigapixels"),
    ],
)
def test_invalid_file_is_refused(agent_client, content, expected_code):
    response = upload_photo(agent_client, content)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (10**6, 413)])
def test_size_limit_is_5_mb(agent_client, excess_bytes, expected_status):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes)

    assert upload_photo(agent_client, content).status_code == expected_status


def test_request_without_file_gets_field_error(agent_client):
    response = agent_client.post("/attachments", {"name": "photo"}, format="multipart")

    assert response.json()["field_codes"] == {"file": ["required"]}
