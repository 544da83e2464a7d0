from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image, ImageCms

from baton.attachments.services import store_file

ROTATE_90_CLOCKWISE = 6


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    image.convert(mode).save(output, image_format, **save_options)
    return output.getvalue()


def encode_camera_photo(size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Camera maker"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (19.0, 25.0, 42.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(size, exif=exif, comment="Home", xmp=b"<gps/>", icc_profile=profile)


def create_attachment(content=None, mime="image/jpeg", **fields):
    """Store a file in the organization of the open context."""
    return store_file(file=BytesIO(content or encode_image()), mime=mime, **fields)


def upload_photo(client, content=None, path="/attachments"):
    file = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    return client.post(path, {"file": file}, format="multipart")
