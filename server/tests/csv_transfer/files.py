def build_expense_file(**cells):
    """Return a header and one valid row. `cells` adds or replaces columns by header."""
    row = {"Date": "2026-03-10", "Project": "Harbor", "Type": "Meals", "Amount": "50.00"} | cells
    return [list(row), list(row.values())]
