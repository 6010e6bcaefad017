from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm


def seed_projects(session: Session, firm: DemoFirm) -> None:
    pass
