import type { ReactNode } from "react";

import type { Person } from "@/api/generated/types.gen";
import { StoredImage } from "@/components/media/stored-image";
import { Avatar } from "@/components/ui";

type PersonAvatarProps = { person: Pick<Person, "id" | "displayName" | "photoKey">; size?: number };

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactNode {
  return (
    <Avatar id={person.id} name={person.displayName} size={size}>
      {person.photoKey && <StoredImage fileKey={person.photoKey} />}
    </Avatar>
  );
}
