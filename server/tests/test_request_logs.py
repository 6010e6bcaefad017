from structlog.testing import capture_logs


def test_log_line_holds_no_header_or_query(member_client):
    with capture_logs() as log_lines:
        member_client.get("/lookups", params={"cursor": "secret"})

    assert log_lines[0].pop("duration_ms") > 0
    assert log_lines == [
        {
            "event": "request",
            "log_level": "info",
            "method": "GET",
            "path": "/lookups",
            "status": 422,
        }
    ]
