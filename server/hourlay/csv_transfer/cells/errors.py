class CellError(ValueError):
    """A cell that cannot be read as its field's type. `code` is the row error's code."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code
