import json
import re
from dataclasses import dataclass

from tests.factories.media import build_image

PLACEHOLDER_PATTERN = re.compile(r"<(\w+)>")

# Who may make a call. Any other rule names permissions, such as "expense.add".
PUBLIC = "public"
ANY_DEVICE = "any device"
ANY_USER = "any user"
ADMINISTRATOR = "administrator"


@dataclass(frozen=True)
class Call:
    """A valid request. `<project>` in the URL or the body stands for that record's id."""

    rule: str
    request_line: str
    body: dict | None = None
    # Answers 200 without the forbidden records, as a filter or a batch does.
    omits_forbidden: bool = False

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def placeholders(self):
        return set(PLACEHOLDER_PATTERN.findall(self.request_line + json.dumps(self.body)))

    @property
    def permissions(self):
        """The (entity, action) pairs of which the caller needs at least one."""
        return {tuple(name.split(".")) for name in self.rule.split(" or ") if "." in name}

    def send_as(self, client, ids):
        def insert_ids(template):
            return PLACEHOLDER_PATTERN.sub(lambda match: ids[match[1]], template)

        url = insert_ids(self.request_line.split()[1])
        if self.request_line == "POST /receipts":
            return client.request("POST", url, files={"file": build_image()})
        content = None if self.body is None else insert_ids(json.dumps(self.body))
        headers = {"Content-Type": "application/json"}
        return client.request(self.method, url, content=content, headers=headers)
