from sqlalchemy.orm import Session

from dev.seed.firm import DemoFirm


def seed_fx_rates(session: Session, firm: DemoFirm) -> None:
    pass
