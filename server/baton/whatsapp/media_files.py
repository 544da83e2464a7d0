"""Prepares a downloaded file for phones. A file that cannot be decoded is kept unchanged."""

import json
import logging
import subprocess
from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image

from baton.conversations.choices import MessageKind

logger = logging.getLogger(__name__)

FFMPEG_TIMEOUT_SECONDS = 120
# A customer's file could be a playlist that names other files or addresses.
FFMPEG_INPUT_OPTIONS = [
    *("-loglevel", "quiet"),
    *("-protocol_whitelist", "file"),
    *("-format_whitelist", "aac,amr,mov,mp3,ogg,wav"),
]
QUARTER_TURN_ORIENTATIONS = {5, 6, 7, 8}


@dataclass(frozen=True)
class MediaFile:
    path: Path
    mime: str
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None


def prepare_media_file(path: Path, *, mime: str, kind: str) -> MediaFile:
    try:
        match kind:
            case MessageKind.IMAGE | MessageKind.STICKER:
                return _measure_image(path, mime)
            case MessageKind.VOICE | MessageKind.AUDIO:
                return _measure_recording(_transcode_audio(path), "audio/mp4")
            case MessageKind.VIDEO:
                return _measure_recording(path, mime)
    except (OSError, ValueError, subprocess.SubprocessError, Image.DecompressionBombError) as error:
        logger.warning("Stored a file of kind '%s' without decoding it: %r", kind, error)
    return MediaFile(path, mime)


def _measure_image(path: Path, mime: str) -> MediaFile:
    with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as image:
        is_rotated = image.getexif().get(ExifTags.Base.Orientation) in QUARTER_TURN_ORIENTATIONS
        width, height = reversed(image.size) if is_rotated else image.size
    return MediaFile(path, mime, width, height)


def _transcode_audio(path: Path) -> Path:
    """Voice notes are Ogg Opus, which iOS cannot play. AAC in MP4 plays everywhere."""
    output_path = path.with_name("audio.m4a")
    _run_program("ffmpeg", path, "-vn", "-c:a", "aac", "-movflags", "+faststart", str(output_path))
    return output_path


def _measure_recording(path: Path, mime: str) -> MediaFile:
    entries = "format=duration:stream=width,height:stream_side_data=rotation"
    options = ["-select_streams", "v:0", "-show_entries", entries, "-of", "json"]
    report = json.loads(_run_program("ffprobe", path, *options))
    video = report["streams"][0] if report["streams"] else {}
    width, height = video.get("width"), video.get("height")
    if any(item.get("rotation", 0) % 180 for item in video.get("side_data_list", [])):
        width, height = height, width
    duration_ms = round(float(report["format"].get("duration", 0)) * 1000)
    return MediaFile(path, mime, width, height, duration_ms)


def _run_program(program: str, input_path: Path, *options: str) -> bytes:
    return subprocess.run(
        [program, *FFMPEG_INPUT_OPTIONS, "-i", str(input_path), *options],
        stdin=subprocess.DEVNULL,
        capture_output=True,
        check=True,
        timeout=FFMPEG_TIMEOUT_SECONDS,
    ).stdout
