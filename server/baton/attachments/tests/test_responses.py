import pytest
from django.core.files.storage import default_storage
from django.http import Http404

from baton.attachments.responses import CHUNK_BYTES, build_file_response
from baton.attachments.tests.factories import create_attachment


@pytest.fixture
def serve_file(organization, rf):
    def serve(content=b"0123456789", range_header="", **fields):
        request = rf.get("/", headers={"Range": range_header})
        return build_file_response(request, create_attachment(content, **fields))

    return serve


def test_file_of_several_chunks_is_served_whole(serve_file):
    content = b"abc" * CHUNK_BYTES + b"end"

    assert serve_file(content).getvalue() == content


@pytest.mark.parametrize(
    ("header", "expected_content", "expected_range"),
    [
        ("bytes=0-1", b"01", "bytes 0-1/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
        ("bytes=-3", b"789", "bytes 7-9/10"),
        ("bytes=-99", b"0123456789", "bytes 0-9/10"),
    ],
)
def test_range_request_gets_partial_content(serve_file, header, expected_content, expected_range):
    response = serve_file(range_header=header)

    assert (response.status_code, response["Content-Range"]) == (206, expected_range)
    assert response.getvalue() == expected_content
    assert response["Content-Length"] == str(len(expected_content))


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=5-2", "bytes=-0"])
def test_unsatisfiable_range_gets_416(serve_file, header):
    response = serve_file(range_header=header)

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize("header", ["bytes=-", "bytes=0-1,4-5", "lines=1-2"])
def test_unsupported_range_gets_whole_file(serve_file, header):
    response = serve_file(range_header=header)

    assert (response.status_code, response.getvalue()) == (200, b"0123456789")


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml", "audio/x+xml", "a\r\nb: c"])
def test_active_content_is_served_as_download(serve_file, mime):
    response = serve_file(mime=mime)

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == "attachment"


def test_media_keeps_its_type(serve_file):
    assert serve_file(mime="audio/ogg; codecs=opus")["Content-Type"] == "audio/ogg"


def test_response_forbids_sniffing_and_scripts(serve_file):
    response = serve_file()

    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Content-Security-Policy"] == "default-src 'none'; sandbox"


def test_filename_loses_directories_and_control_characters(serve_file):
    response = serve_file(mime="application/pdf", filename="../a\\pre\r\n\x00ço.pdf")

    assert response["Content-Disposition"] == "attachment; filename*=utf-8''pre%C3%A7o.pdf"


def test_missing_file_is_not_found(organization, rf):
    attachment = create_attachment()
    default_storage.delete(attachment.storage_path)

    with pytest.raises(Http404):
        build_file_response(rf.get("/"), attachment)
