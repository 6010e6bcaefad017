"""Checks an upload by its content and prepares what is stored."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from hourlay.errors import InvalidFieldError, TooLargeError

MAX_BYTE_COUNT = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_LENGTH = 4096
THUMBNAIL_EDGE_LENGTH = 320
JPEG_QUALITY = 85
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
PDF_CONTENT_TYPE = "application/pdf"
# PDF readers look for the end-of-file marker in this many trailing bytes.
PDF_TRAILER_BYTE_COUNT = 1024


@dataclass(frozen=True)
class ProcessedFile:
    content_type: str
    content: bytes
    # Has the same content type. None for a PDF.
    thumbnail: bytes | None


def process_file(content: bytes) -> ProcessedFile:
    if len(content) > MAX_BYTE_COUNT:
        raise TooLargeError("file_too_large", "file exceeds the limit of 20 MB.")
    return process_pdf(content) if content.startswith(b"%PDF-") else process_image(content)


def process_pdf(content: bytes) -> ProcessedFile:
    if b"%%EOF" not in content[-PDF_TRAILER_BYTE_COUNT:]:
        raise InvalidFieldError("file", "damaged_file", "file is a truncated PDF.")
    return ProcessedFile(PDF_CONTENT_TYPE, content, thumbnail=None)


def process_image(content: bytes) -> ProcessedFile:
    """Encode the pixels anew, upright and without metadata such as the location."""
    image = decode_image(content)
    image_format = "PNG" if image.mode == "RGBA" else "JPEG"
    full_size = encode_image(image, image_format)
    image.thumbnail((THUMBNAIL_EDGE_LENGTH, THUMBNAIL_EDGE_LENGTH))
    return ProcessedFile(Image.MIME[image_format], full_size, encode_image(image, image_format))


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail((MAX_EDGE_LENGTH, MAX_EDGE_LENGTH))
        ImageOps.exif_transpose(image, in_place=True)
        pixels = image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise TooLargeError("image_too_large", "file exceeds 50 megapixels.") from error
    except UnidentifiedImageError as error:
        raise InvalidFieldError(
            "file", "unsupported_file", "file is not a JPEG, PNG, WebP or PDF."
        ) from error
    # Pillow's decoders report corrupt data with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldError("file", "damaged_file", "file cannot be decoded.") from error
    pixels.info.clear()
    return pixels


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
