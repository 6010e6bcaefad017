import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { CustomerForm } from "@/components/customers/customer-form";
import { Banner } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useCustomersQuery } from "@/hooks/use-customers";
import { useProjectQuery } from "@/hooks/use-projects";
import { getMessageForCode } from "@/libs/error-messages";

/** For a project with no address to write to. It opens the form that adds what is missing. */
export function MissingEmailBanner({ projectId }: { projectId: string }): ReactNode {
  const can = useCan();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const project = useProjectQuery(projectId).data;
  const customer = useCustomersQuery().data?.find(({ id }) => id === project?.customerId);

  if (project?.customerId === null) {
    const editAction = {
      label: "Edit project",
      onPress: () => router.push({ pathname: "/project-form", params: { id: projectId } }),
    };
    return (
      <Banner
        tone="warning"
        message="Choose this project's customer first."
        action={can("project", "update") ? editAction : undefined}
      />
    );
  }
  const addAction = { label: "Add email", onPress: () => setIsFormOpen(true) };
  return (
    <>
      <Banner
        tone="warning"
        message={getMessageForCode("customer_email_missing")}
        action={customer && can("customer", "update") ? addAction : undefined}
      />
      {isFormOpen && <CustomerForm customer={customer} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
