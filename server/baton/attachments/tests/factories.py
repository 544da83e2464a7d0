from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from baton.attachments.services import store_file


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    image.convert(mode).save(output, image_format, **save_options)
    return output.getvalue()


def create_attachment(content=None, mime="image/jpeg", **fields):
    """Store a file in the organization of the open context."""
    return store_file(file=BytesIO(content or encode_image()), mime=mime, **fields)


def upload_photo(client, content=None, path="/attachments"):
    file = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    return client.post(path, {"file": file}, format="multipart")
