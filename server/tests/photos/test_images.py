import pytest
from PIL import Image, ImageFile

from berm.errors import ApiError
from berm.media.images import normalise_image, normalise_photo
from tests.photos.images import (
    CAMERA_NAME,
    create_image,
    decode_image,
    encode_image,
    has_red_top_left_quadrant,
)


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
@pytest.mark.parametrize("orientation", range(1, 9))
async def test_every_exif_orientation_is_served_upright(api, report, orientation, suffix):
    photo = await api.add_photo(report, create_image((120, 80), orientation=orientation))

    image = decode_image((await api.get(f"/photos/{photo['id']}{suffix}")).content)

    assert (image.size, dict(image.getexif())) == ((120, 80), {})
    assert has_red_top_left_quadrant(image)


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({}, id="baseline"),
        pytest.param({"progressive": True}, id="progressive"),
        pytest.param({"orientation": 6}, id="rotated"),
        pytest.param({"comment": CAMERA_NAME, "xmp": CAMERA_NAME.encode()}, id="comment and XMP"),
        pytest.param({"image_format": "PNG"}, id="PNG"),
        pytest.param({"image_format": "WEBP"}, id="WebP"),
    ],
)
def test_metadata_is_removed(options):
    photo = normalise_photo(create_image(**options), 2048)

    assert CAMERA_NAME.encode() not in photo.content


def test_an_image_appended_to_a_jpeg_is_removed():
    photo = normalise_photo(create_image() + create_image(), 2048)

    assert photo.content == normalise_photo(create_image(), 2048).content


def test_a_jpeg_that_the_app_resized_keeps_its_exact_pixels():
    content = create_image((2048, 1536), quality=35)

    photo = normalise_photo(content, 2048)

    assert decode_image(photo.content).tobytes() == decode_image(content).tobytes()


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((100, 60), (100, 60)), ((3000, 4000), (1536, 2048)), ((6000, 1), (2048, 1))],
)
def test_an_image_is_reduced_to_the_long_edge_and_never_enlarged(size, expected_size):
    image = normalise_image(create_image(size), 2048)

    assert decode_image(image.content).size == (image.width, image.height) == expected_size


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "RGBA")]
)
def test_other_colour_modes_become_rgb_jpeg(image_format, mode):
    photo = normalise_photo(create_image(image_format=image_format, mode=mode), 2048)

    image = decode_image(photo.content)
    assert (image.format, image.mode) == ("JPEG", "RGB")
    assert has_red_top_left_quadrant(image)


def test_transparency_becomes_white():
    image = normalise_image(encode_image(Image.new("RGBA", (8, 8)), "PNG"), 2048)

    assert decode_image(image.content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("edge", [5001, 14000])
def test_a_decompression_bomb_is_refused_without_decoding(edge, monkeypatch):
    bomb = encode_image(Image.new("1", (edge, edge)), "PNG")
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda _image: pytest.fail("decoded"))

    with pytest.raises(ApiError, match="more than 25000000 pixels"):
        normalise_photo(bomb, 2048)


@pytest.mark.parametrize(
    "content", [b"", b"\xff\xd8\xff", encode_image(Image.new("RGB", (8, 8)), "TIFF")], ids=range(3)
)
def test_an_unsupported_file_is_refused(content):
    with pytest.raises(ApiError, match="not a complete JPEG, PNG or WebP"):
        normalise_photo(content, 2048)
