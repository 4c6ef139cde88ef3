"""Builds test images. Upright, each is blue with a red top-left quadrant."""

from io import BytesIO

from PIL import ExifTags, Image

# How a camera stores an upright scene for each EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
CAMERA_NAME = "Private camera name"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image(size=(120, 80), image_format="JPEG", orientation=1, mode="RGB", **options):
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    if orientation in SENSOR_TRANSPOSITIONS:
        image = image.transpose(SENSOR_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = CAMERA_NAME
    return encode_image(image.convert(mode), image_format, exif=exif, **options)


def decode_image(content):
    return Image.open(BytesIO(content))


def has_red_top_left_quadrant(image):
    red, _, blue = image.getpixel((image.width // 4, image.height // 4))
    return red > 200 and blue < 50
