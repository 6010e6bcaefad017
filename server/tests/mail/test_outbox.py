import pytest

from hourlay.mail.content import Button, EmailContent
from hourlay.mail.outbox import enqueue_email
from hourlay.mail.rendering import choose_text_color


def test_email_is_discarded_with_its_transaction(session, organization, read_outbox):
    enqueue_email(session, organization, "ana@example.com", EmailContent(subject="A", heading="A"))

    session.rollback()

    assert read_outbox() == []


def test_repeated_deduplication_key_adds_no_email(create_email, read_outbox):
    create_email(deduplication_key="digest:1")

    repeated_email = create_email(deduplication_key="digest:1")

    assert repeated_email is None
    assert len(read_outbox()) == 1


def test_repeated_deduplication_key_attempts_no_insert(create_email, record_queries):
    create_email(deduplication_key="digest:1")

    with record_queries() as statements:
        create_email(deduplication_key="digest:1")

    assert [statement for statement in statements if statement.startswith("INSERT")] == []


def test_concurrent_uses_of_one_deduplication_key_add_one_email(
    app, organization, run_concurrently, read_outbox
):
    content = EmailContent(subject="A", heading="A")

    def commit_email():
        with app.state.session_factory.begin() as session:
            enqueue_email(session, organization, "a@example.com", content, deduplication_key="1")

    run_concurrently(commit_email, commit_email)

    assert len(read_outbox()) == 1


def test_repeated_deduplication_key_keeps_other_writes(session, organization, create_email):
    create_email(deduplication_key="digest:1")
    organization.name = "Renamed"

    create_email(deduplication_key="digest:1")

    session.refresh(organization)
    assert organization.name == "Renamed"


def test_html_body_escapes_user_text(create_email):
    email = create_email(
        content=EmailContent(subject="<i>", heading="<b>x</b>", paragraphs=["<script>\nA & B"])
    )

    assert "&lt;b&gt;x&lt;/b&gt;" in email.html_body
    assert "&lt;script&gt;<br>A &amp; B" in email.html_body


def test_text_body_keeps_user_text_as_typed(create_email):
    content = EmailContent(
        subject="Join",
        heading="<b>x</b>",
        paragraphs=["東京出張"],
        code="7KQ2-M9XD",
        button=Button("Open", "hourlay://join"),
    )

    email = create_email(content=content)

    assert email.text_body == (
        "<b>x</b>\n\n東京出張\n\n    7KQ2-M9XD\n\nOpen: hourlay://join\n\n"
        "--\nSent by Hourlay for Acme"
    )


def test_html_body_has_the_theme_color(organization, create_email):
    organization.theme_color = "#0F766E"

    assert "background:#0F766E" in create_email().html_body


@pytest.mark.parametrize(
    ("background_color", "expected_color"), [("#2F4FD8", "#FFFFFF"), ("#FFD60A", "#000000")]
)
def test_button_text_contrasts_with_the_theme_color(background_color, expected_color):
    assert choose_text_color(background_color) == expected_color
