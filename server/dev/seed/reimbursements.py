from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm


def seed_reimbursements(session: Session, firm: DemoFirm) -> None:
    pass
