import type { Child, Contribution } from '@paintjar/core';
import type { ReactElement } from 'react';
import { Avatar, IconWell } from '../../ui';

interface GiverIconProps {
  giver: Contribution['giver'];
  child?: Child;
}

export function GiverIcon({ giver, child }: GiverIconProps): ReactElement {
  if (child) return <Avatar name={child.name} colour={child.colour} size={36} />;
  if (giver === 'match') return <IconWell icon="sparkles" tone="success" />;
  if (giver === 'family') return <IconWell icon="home" />;
  return <IconWell icon="person" tone="soft" />;
}
