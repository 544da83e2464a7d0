import subprocess

import httpx
import pytest

from baton.attachments.models import Attachment
from baton.attachments.tests.factories import encode_image
from baton.conversations.models import Message
from baton.whatsapp import graph as graph_module
from baton.whatsapp import tasks
from baton.whatsapp.models import MediaDownload
from baton.whatsapp.tests.webhooks import build_item, build_revoke, post_items

MEDIA_URL = "https://lookaside.fbsbx.com/attachments/1"


@pytest.fixture
def receive_file(number, graph):
    def receive_file(message_type, content, mime, *, url=MEDIA_URL, **fields):
        graph.add_json(url=url, mime_type=mime)
        graph.responses.append(httpx.Response(200, content=content))
        post_items(number, build_item(message_type, {"id": "55", **fields}))
        return run_download()

    return receive_file


def run_download():
    download = MediaDownload.objects.get()
    tasks.download_media(download.org_id, download.id)
    return Message.objects.get()


def generate_recording(path, source, *options):
    command = ["ffmpeg", "-loglevel", "error", "-f", "lavfi", "-i", source, *options, path]
    subprocess.run(command, stdin=subprocess.DEVNULL, check=True)
    return path.read_bytes()


def test_file_replaces_placeholder_after_two_failures(receive_file, graph, time_machine):
    graph.responses += [httpx.Response(503), httpx.Response(503)]

    states = [receive_file("image", encode_image(), "image/jpeg").media_state]
    for _ in range(2):
        time_machine.move_to(MediaDownload.objects.get().due_at)
        states.append(run_download().media_state)

    assert states == ["pending", "pending", "ready"]


def test_voice_note_is_transcoded_and_timed(receive_file, tmp_path):
    content = generate_recording(tmp_path / "note.ogg", "sine=duration=2", "-c:a", "libopus")

    message = receive_file("audio", content, "audio/ogg; codecs=opus", voice=True)

    assert message.attachment.mime == "audio/mp4"
    assert message.conversation.last_message_duration_ms == pytest.approx(2000, abs=100)


def test_video_is_measured(receive_file, tmp_path):
    content = generate_recording(tmp_path / "clip.mp4", "color=size=64x48:duration=1")

    attachment = receive_file("video", content, "video/mp4").attachment

    assert (attachment.width, attachment.height, attachment.duration_ms) == (64, 48, 1000)


def test_undecodable_audio_is_kept_unchanged(receive_file):
    attachment = receive_file("audio", b"not audio", "audio/ogg").attachment

    assert (attachment.mime, attachment.size_bytes) == ("audio/ogg", 9)


def test_html_document_is_served_as_download(receive_file, agent_client):
    message = receive_file("document", b"<p>Hello</p>", "text/html", filename="../page.html")

    response = agent_client.get(f"/attachments/{message.attachment_id}")

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == 'attachment; filename="page.html"'


@pytest.mark.parametrize("url", ["https://fbsbx.com.example/1", "http://lookaside.fbsbx.com/1"])
def test_token_is_not_sent_to_other_origin(receive_file, graph, url):
    message = receive_file("image", b"", "image/jpeg", url=url)

    assert (message.media_state, len(graph.requests)) == ("failed", 1)


def test_oversized_file_fails(receive_file, monkeypatch):
    monkeypatch.setattr(graph_module, "MAX_MEDIA_BYTES", 10)

    assert receive_file("document", b"a" * 11, "text/plain").media_state == "failed"


def test_deleting_message_deletes_its_file(number, receive_file):
    message = receive_file("image", encode_image(), "image/jpeg")

    post_items(number, build_revoke(message.external_id))

    assert not Attachment.objects.exists()


def test_message_deleted_before_download_gets_no_file(number, graph):
    item = build_item("document", {"id": "55"})
    post_items(number, item, build_revoke(item["id"]))
    graph.add_json(url=MEDIA_URL, mime_type="text/plain")

    assert run_download().attachment is None
