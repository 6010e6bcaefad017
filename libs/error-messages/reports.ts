export const reportErrorMessages: Record<string, string> = {
  already_invoiced: "This was invoiced. Mark it as not invoiced in Reports first.",
  customer_email_missing: "Add the customer's email address first.",
  not_customer_project: "This only works for a customer project.",
  report_changed: "The entries changed in the meantime. Check the new total and try again.",
};
