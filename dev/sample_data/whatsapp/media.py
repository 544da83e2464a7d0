"""The files that sample customers send, generated on first use."""

import subprocess
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property, partial
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image, ImageDraw


@dataclass(frozen=True)
class SampleFile:
    mime: str
    generate_content: Callable[[], bytes]

    @cached_property
    def content(self) -> bytes:
        return self.generate_content()


def _draw_plant() -> Image.Image:
    image = Image.new("RGBA", (1600, 1600))
    for index, angle in enumerate([62, -62, 41, -41, 20, -20, 0]):
        leaf = Image.new("RGBA", image.size)
        top = 180 + abs(angle) * 4
        draw = ImageDraw.Draw(leaf)
        draw.ellipse((690, top, 910, top + 520), fill=(34 + index * 7, 104 + index * 9, 70))
        draw.line((800, top + 60, 800, 1080), fill="#1d5238", width=12)
        image.alpha_composite(leaf.rotate(angle, center=(800, 1080)))
    draw = ImageDraw.Draw(image)
    draw.polygon([(590, 1100), (1010, 1100), (950, 1480), (650, 1480)], fill="#b9613c")
    draw.rounded_rectangle((560, 1030, 1040, 1140), radius=22, fill="#cf7750")
    return image


def _encode_photo(image_format: str) -> bytes:
    plant = _draw_plant()
    photo = Image.new("RGB", (2134, 1600), "#ece4d6")
    ImageDraw.Draw(photo).rectangle((0, 1380, *photo.size), fill="#c9b291")
    photo.paste(plant, (267, 0), plant)
    return _encode_image(photo.resize((1200, 900)), image_format)


def _encode_sticker() -> bytes:
    return _encode_image(_draw_plant().resize((512, 512)), "WEBP")


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def _encode_audio(filename: str, codec: str) -> bytes:
    source = "aevalsrc='0.2*sin(2*PI*(220+55*mod(floor(2*t),5))*t)*(1-mod(2*t,1))':d=18:s=16000"
    return _run_ffmpeg(filename, "-f", "lavfi", "-i", source, "-c:a", codec)


def _encode_video() -> bytes:
    zoom = "zoompan=z=zoom+0.003:x=iw/2-iw/zoom/2:y=ih/2-ih/zoom/2:d=100:s=480x360,format=yuv420p"
    return _run_ffmpeg("video.mp4", "-i", "-", "-vf", zoom, stdin=_encode_photo("JPEG"))


def _run_ffmpeg(filename: str, *options: str, stdin: bytes = b"") -> bytes:
    with TemporaryDirectory() as directory:
        path = Path(directory, filename)
        subprocess.run(["ffmpeg", "-loglevel", "error", *options, path], input=stdin, check=True)
        return path.read_bytes()


FILE_BY_MEDIA_ID = {
    "sample-image": SampleFile("image/jpeg", partial(_encode_photo, "JPEG")),
    "sample-document": SampleFile("application/pdf", partial(_encode_photo, "PDF")),
    "sample-sticker": SampleFile("image/webp", _encode_sticker),
    "sample-voice": SampleFile(
        "audio/ogg; codecs=opus", partial(_encode_audio, "a.ogg", "libopus")
    ),
    "sample-audio": SampleFile("audio/aac", partial(_encode_audio, "a.aac", "aac")),
    "sample-video": SampleFile("video/mp4", _encode_video),
}
