import asyncio
import json

import pytest

MEGABYTE = 1024 * 1024
LIMITS = [("/expenses", 1), ("/receipts", 20), ("/csv/import", 30)]
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


def post_endless_body(app, path, extra_headers):
    """Return the status, the error and the megabytes that the server read."""
    content_type = (
        b"multipart/form-data; boundary=x" if path == "/receipts" else b"application/json"
    )
    scope = {
        "type": "http",
        "method": "POST",
        "path": path,
        "query_string": b"",
        "headers": [(b"content-type", content_type), *extra_headers],
    }
    chunks, messages = [], []

    async def receive_chunk():
        chunks.append((b"" if chunks else FILE_PART_HEADER).ljust(MEGABYTE))
        return {"type": "http.request", "body": chunks[-1], "more_body": True}

    async def send_message(message):
        messages.append(message)

    asyncio.run(app(scope, receive_chunk, send_message))
    return messages[0]["status"], json.loads(messages[1]["body"]), len(chunks)


@pytest.mark.parametrize(("path", "limit_megabytes"), LIMITS)
def test_declared_length_over_the_limit_is_refused_unread(app, path, limit_megabytes):
    declared_length = str((limit_megabytes + 1) * MEGABYTE).encode()

    status, error, read_megabytes = post_endless_body(
        app, path, [(b"content-length", declared_length)]
    )

    assert (status, read_megabytes) == (413, 0)
    assert error["message"] == f"The body exceeds the limit of {limit_megabytes} MB."


@pytest.mark.parametrize(("path", "limit_megabytes"), LIMITS)
def test_streamed_body_is_read_only_up_to_the_limit(app, path, limit_megabytes):
    status, _, read_megabytes = post_endless_body(app, path, [])

    assert (status, read_megabytes) == (413, limit_megabytes + 1)
