export const projectErrorMessages: Record<string, string> = {
  customer_in_use: "This customer has projects, so it can't be deleted.",
  end_before_start: "The end date is before the start date.",
  internal_with_customer: "An internal project has no customer.",
  own_item: "Someone else has to decide on your own entries.",
  project_archived: "This project is archived. Choose another one.",
  project_in_use: "This project has entries, so it can't be deleted. Archive it instead.",
  stale_version: "This item changed after you opened it. Check it again before you decide.",
};
