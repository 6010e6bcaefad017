import pytest

from hourlay.names import normalize_name
from hourlay.tasks.models import Task


@pytest.fixture
def create_task(save, project, get_task_status):
    def _create_task(
        title="Lighting plan", *, project=project, status="To do", assignee=None, **overrides
    ):
        defaults = {
            "organization_id": project.organization_id,
            "project_id": project.id,
            "title": title,
            "title_key": normalize_name(title),
            "assignee_id": assignee.id if assignee else None,
            "status_id": get_task_status(status).id,
        }
        return save(Task(**defaults | overrides))

    return _create_task
