import { useState, type ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { IssuedInvite, Role } from "@/api/generated/types.gen";
import { buildNextKeyProps, emailTextSchema } from "@/components/auth/account-fields";
import { FormSheet, FormSource, nameSchema, TextField, useZodForm } from "@/components/form";
import { Sheet } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useCreateInvite } from "@/hooks/use-invites";
import { useRolesQuery } from "@/hooks/use-roles";

import { InviteCode } from "./invite-code";
import { MembershipFields, membershipSchema } from "./membership-fields";

const TITLE = "Invite someone";

const inviteFormSchema = membershipSchema.extend({
  displayName: nameSchema,
  email: emailTextSchema,
});

type InviteFormProps = { roles: Role[]; onInvited: (invite: IssuedInvite) => void };

function InviteForm({ roles, onInvited }: InviteFormProps): ReactNode {
  const { branches, user } = useCurrentUser();
  const createInvite = useCreateInvite();
  const form = useZodForm(inviteFormSchema, {
    displayName: "",
    email: "",
    roleId: roles.find((role) => role.predefinedRole === "member")?.id ?? null,
    branchIds: [user.branchIds[0] ?? branches[0]?.id].filter((id) => id !== undefined),
  });
  const { control } = form;

  return (
    <FormSheet
      title={TITLE}
      saveLabel="Invite"
      form={form}
      onSave={(values) => createInvite.mutateAsync(values)}
      onSaved={onInvited}
    >
      <TextField
        control={control}
        name="displayName"
        label="Name"
        autoFocus
        autoCapitalize="words"
        {...buildNextKeyProps(() => form.setFocus("email"))}
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MembershipFields
        control={control}
        roleName="roleId"
        branchesName="branchIds"
        roles={roles}
      />
    </FormSheet>
  );
}

/** The invite form, followed by the code that it produced. */
export function InviteSheet(): ReactNode {
  const rolesQuery = useRolesQuery();
  const { haptics } = useAdapters();
  const [invite, setInvite] = useState<IssuedInvite | null>(null);

  if (invite) {
    return (
      <Sheet title="Invite sent" cancelLabel="Done">
        <InviteCode invite={invite} />
      </Sheet>
    );
  }
  return (
    <FormSource title={TITLE} query={rolesQuery}>
      {(roles) => (
        <InviteForm
          roles={roles}
          onInvited={(issuedInvite) => {
            setInvite(issuedInvite);
            haptics.playHaptic("success");
          }}
        />
      )}
    </FormSource>
  );
}
