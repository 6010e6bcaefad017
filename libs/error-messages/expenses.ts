export const expenseErrorMessages: Record<string, string> = {
  fx_rate_required: "There's no exchange rate for that day. Add one to the expense to submit it.",
  tax_exceeds_amount: "The tax can't be more than the amount.",
  base_amount_too_large: "That amount is too large once it's converted.",
  mileage_amount_out_of_range:
    "That distance and rate give an amount that's too small or too large.",
  already_paid: "This expense has been paid, so it can't be reopened.",
  period_locked: "That date is in a locked period.",
  read_only: "This was submitted or approved, so it can't be changed.",
  invalid_state: "This has moved on since you opened it. Check where it stands now.",
  not_owner: "Only its owner can do that.",
  lookup_inactive: "One of the choices is no longer in use. Choose another.",
  unknown_currency: "That currency isn't in use here. Choose another.",
  same_currency: "Choose two different currencies.",
};
