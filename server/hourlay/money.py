from decimal import ROUND_HALF_UP, Decimal

MAX_AMOUNT = Decimal("999999999999.99")
CENT = Decimal("0.01")
ZERO_AMOUNT = Decimal("0.00")


def round_amount(value: Decimal) -> Decimal:
    return value.quantize(CENT, rounding=ROUND_HALF_UP)
