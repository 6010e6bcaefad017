from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm


def seed_time_tracking(session: Session, firm: DemoFirm) -> None:
    pass
