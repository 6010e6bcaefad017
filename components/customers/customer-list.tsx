import { useState, type ReactNode } from "react";

import type { Customer } from "@/api/generated/types.gen";
import {
  Avatar,
  EmptyState,
  IconButton,
  ListScreen,
  NoResultsState,
  Row,
  RowMenu,
  SearchField,
  useConfirmedAction,
  useEditor,
} from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useCustomersQuery, useDeleteCustomer } from "@/hooks/use-customers";
import { searchItems } from "@/libs/search";

import { CustomerForm } from "./customer-form";

function CustomerRow({ customer, onEdit }: { customer: Customer; onEdit: () => void }): ReactNode {
  const can = useCan();
  const deletion = useDeleteCustomer(customer.id);
  const runConfirmed = useConfirmedAction();

  const deleteCustomer = (): Promise<boolean> =>
    runConfirmed({
      title: `Delete ${customer.name}?`,
      confirmLabel: "Delete",
      run: () => deletion.mutateAsync(),
      successMessage: "Customer deleted",
    });

  return (
    <Row
      leading={<Avatar id={customer.id} name={customer.name} />}
      title={customer.name}
      subtitle={customer.email ?? "No email address"}
      subtitleLineLimit={1}
      onPress={can("customer", "update") ? onEdit : undefined}
      trailing={
        <RowMenu
          label={`Actions for ${customer.name}`}
          actions={[
            can("customer", "update") && { label: "Edit", onPress: onEdit },
            can("customer", "delete") && {
              label: "Delete",
              destructive: true,
              onPress: deleteCustomer,
            },
          ]}
        />
      }
    />
  );
}

export function CustomerList(): ReactNode {
  const canAdd = useCan()("customer", "add");
  const customersQuery = useCustomersQuery();
  const [searchText, setSearchText] = useState("");
  const editor = useEditor<Customer>();
  const customers = customersQuery.data ?? [];

  return (
    <>
      <ListScreen
        backLabel="Back"
        title="Customers"
        actions={
          canAdd && (
            <IconButton variant="tinted" icon="plus" label="Add customer" onPress={editor.add} />
          )
        }
        query={customersQuery}
        items={searchItems(customers, ["name", "email"], searchText)}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onEdit={() => editor.edit(customer)} />
        )}
        empty={
          customers.length > 0 ? (
            <NoResultsState onClear={() => setSearchText("")} />
          ) : (
            <EmptyState
              icon="users"
              title="No customers yet"
              message="Customers are who your projects are for, and who receive their reports."
              action={canAdd ? { label: "New customer", onPress: editor.add } : undefined}
            />
          )
        }
      >
        {customers.length > 0 && (
          <SearchField
            placeholder="Search customers"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </ListScreen>
      {editor.isOpen && <CustomerForm customer={editor.record} onClose={editor.close} />}
    </>
  );
}
