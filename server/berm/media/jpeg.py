"""Removes metadata from a baseline JPEG without re-encoding it, which Pillow cannot do."""

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = b"\xff\xda"
# Baseline frame, Huffman tables, quantisation tables, restart interval, Adobe colour transform.
DECODER_MARKERS = (b"\xff\xc0", b"\xff\xc4", b"\xff\xdb", b"\xff\xdd", b"\xff\xee")
DECODER_PAYLOAD_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0")
METADATA_MARKERS = (*(bytes([0xFF, code]) for code in range(0xE0, 0xF0)), b"\xff\xfe")


def strip_jpeg_metadata(content: bytes) -> bytes | None:
    """Keep only the segments that a decoder needs. Return None unless `content` is baseline."""
    kept = bytearray(START_OF_IMAGE)
    offset = len(START_OF_IMAGE)
    while (marker := content[offset : offset + 2]) != START_OF_SCAN:
        end = offset + 2 + int.from_bytes(content[offset + 2 : offset + 4])
        if marker not in DECODER_MARKERS + METADATA_MARKERS:
            return None
        if marker in DECODER_MARKERS or content.startswith(DECODER_PAYLOAD_PREFIXES, offset + 4):
            kept += content[offset:end]
        offset = end
    # Phones append depth maps and video after the first image, with metadata of their own.
    image_end = content.find(END_OF_IMAGE, offset)
    if image_end == -1:
        return None
    return bytes(kept) + content[offset:image_end] + END_OF_IMAGE
